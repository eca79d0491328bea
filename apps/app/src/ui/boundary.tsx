import { Component, type ReactNode } from 'react'
import { reportCrash } from '@/platform/monitor/monitor'
import { defineTexts } from './language'

export const useCrashTexts = defineTexts({
  title: ['Something went wrong', 'Un problème est survenu'],
  kept: [
    'Your drafts and unsent messages are kept.',
    'Vos brouillons et messages non envoyés sont conservés.',
  ],
  tryAgain: ['Try again', 'Réessayer'],
  home: ['Go to Home', 'Aller à l’accueil'],
})

interface BoundaryProps {
  /** Shown in place of children that failed. `retry` mounts them afresh. */
  fallback(retry: () => void): ReactNode
  children: ReactNode
}

/** Keeps a crash to one part of the screen, and reports it. */
export class Boundary extends Component<BoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override componentDidCatch(thrown: unknown): void {
    reportCrash(thrown)
  }

  override render(): ReactNode {
    const { fallback, children } = this.props
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children
  }
}

import type { Result } from '@telemed/client/result'
import type { ReactElement } from 'react'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { List } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { IdentifiedRow, type Member } from './member-row'

interface ChangeDialogProps {
  title: string
  text: string
  label: string
  member?: Member | undefined
  isDestructive?: boolean
  change(): Promise<Result<unknown>>
  onClose(): void
  onDone?(): void
}

/** Asks before a change of who belongs to a network, and stays open until it is saved. */
export function ChangeDialog(props: ChangeDialogProps): ReactElement {
  const { title, text, label, member, isDestructive, change, onClose, onDone = onClose } = props
  const write = useWrite()
  return (
    <Dialog
      title={title}
      onClose={onClose}
      action={
        <Button
          look={isDestructive ? 'danger' : 'filled'}
          label={label}
          isBusy={write.isBusy}
          onPress={() => write.run(change, onDone)}
        />
      }
    >
      {member && (
        <List>
          <IdentifiedRow member={member} />
        </List>
      )}
      <Text>{text}</Text>
      <FailureNotice {...write} />
    </Dialog>
  )
}

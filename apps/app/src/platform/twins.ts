/** The type checker follows imports to the native file alone. These lines hold each web twin to it. */
type Twin<Native, Web extends Native> = [Native, Web]

export type Twins = [
  Twin<typeof import('./device'), typeof import('./device.web')>,
  Twin<typeof import('./links'), typeof import('./links.web')>,
  Twin<typeof import('./storage'), typeof import('./storage.web')>,
]

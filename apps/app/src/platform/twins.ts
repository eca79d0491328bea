/** The type checker follows imports to the native file alone. These lines hold each web twin to it. */
type Twin<Native, Web extends Native> = [Native, Web]

export type Twins = [
  Twin<typeof import('./rtc'), typeof import('./rtc.web')>,
  Twin<typeof import('./media-view'), typeof import('./media-view.web')>,
  Twin<typeof import('./page-exit'), typeof import('./page-exit.web')>,
  Twin<typeof import('./permissions'), typeof import('./permissions.web')>,
  Twin<typeof import('./back'), typeof import('./back.web')>,
  Twin<typeof import('./closing'), typeof import('./closing.web')>,
  Twin<typeof import('./device'), typeof import('./device.web')>,
  Twin<typeof import('./drop'), typeof import('./drop.web')>,
  Twin<typeof import('./export-file'), typeof import('./export-file.web')>,
  Twin<typeof import('./guarded-image'), typeof import('./guarded-image.web')>,
  Twin<typeof import('./guest-door'), typeof import('./guest-door.web')>,
  Twin<typeof import('./sound-check'), typeof import('./sound-check.web')>,
  Twin<typeof import('./links'), typeof import('./links.web')>,
  Twin<typeof import('./other-tabs'), typeof import('./other-tabs.web')>,
  Twin<typeof import('./message-box'), typeof import('./message-box.web')>,
  Twin<typeof import('./moment-input'), typeof import('./moment-input.web')>,
  Twin<typeof import('./pass-on'), typeof import('./pass-on.web')>,
  Twin<typeof import('./network'), typeof import('./network.web')>,
  Twin<typeof import('./pdf-view'), typeof import('./pdf-view.web')>,
  Twin<typeof import('./picker'), typeof import('./picker.web')>,
  Twin<typeof import('./remote-image'), typeof import('./remote-image.web')>,
  Twin<typeof import('./storage'), typeof import('./storage.web')>,
  Twin<typeof import('./timeline'), typeof import('./timeline.web')>,
  Twin<typeof import('./wheel'), typeof import('./wheel.web')>,
]

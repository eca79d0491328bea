// `npm run dev` starts this again on each save.
await import('./build')
await import(new URL('../apps/server/bin/telemed.js', import.meta.url).href)

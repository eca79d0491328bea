// A browser loads its locale data at first use. This makes it do so while the page's own script is still arriving.
'a'.localeCompare('b')
new Intl.Locale(navigator.language).maximize()
new Intl.DateTimeFormat(navigator.language, { dateStyle: 'full', timeStyle: 'short' }).format()

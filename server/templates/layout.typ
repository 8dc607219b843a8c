// The page frame and parts that every PDF shares.

#let data = json(bytes(sys.inputs.data))

#let colors = (
  text: rgb("#0F1A13"),
  secondary: rgb("#55635A"),
  primary: rgb("#5FD068"),
  border: rgb("#DDE3DE"),
  muted: rgb("#F4F6F4"),
  success: rgb("#17702F"),
  warning: rgb("#8A4B00"),
  warning-background: rgb("#FFF0D6"),
  danger: rgb("#B3261E"),
)

#let mark(size) = image("mark.svg", width: size)

#let secondary(body) = text(fill: colors.secondary, body)

// typst never breaks inside a word, so a very long one would run off the page.
#let break-long-words(body) = {
  show regex("[\\p{Latin}\\p{Greek}\\p{Cyrillic}!-~]{30,}"): word => word.text.clusters().join(sym.zws)
  body
}

// A large figure above its label.
#let statistic(value, label, fill: colors.text) = stack(
  spacing: 6pt,
  text(size: 20pt, weight: "bold", fill: fill)[#value],
  secondary(label),
)

#let page-header(title, subtitle, site-name, site-address) = block(
  width: 100%,
  stroke: (bottom: 1.5pt + colors.primary),
  inset: (bottom: 10pt),
  grid(
    columns: (auto, 1fr, 1fr),
    column-gutter: 10pt,
    align: (horizon, horizon + left, horizon + right),
    mark(28pt),
    [#text(size: 11pt, weight: "bold", title) \ #secondary(subtitle)],
    [#text(size: 11pt, weight: "bold", site-name) \ #secondary(site-address)],
  ),
)

#let page-footer(note, reference) = block(
  width: 100%,
  stroke: (top: 0.5pt + colors.border),
  inset: (top: 8pt),
  text(size: 7.5pt, fill: colors.secondary, grid(
    columns: (1fr, auto),
    column-gutter: 16pt,
    note,
    {
      if reference != none [Reference #reference · ]
      context [Page #counter(page).display() of #counter(page).final().first()]
    },
  )),
)

// Repeats the subject, the site and the origin on every page, so that a loose page stands alone.
#let record-document(
  title: "",
  subtitle: "",
  site-name: "",
  site-address: "",
  time-zone: "",
  generated-at: "",
  generated-by: "",
  reference: none,
  landscape: false,
  body,
) = {
  set document(title: title + ": " + site-name, author: "Tallygate")
  set text(font: "Noto Sans", size: 9pt, fill: colors.text)
  set table(
    inset: (x: 5pt, y: 6.5pt),
    stroke: (_, row) => (bottom: if row == 0 { 0.75pt + colors.text } else { 0.5pt + colors.border }),
  )
  show table.cell.where(y: 0): set text(weight: "semibold", fill: colors.secondary)
  show heading: set text(size: 11pt, weight: "bold")
  show heading: set block(above: 16pt, below: 8pt)
  show: break-long-words

  let margin = 14mm
  let content-width = (if landscape { 297mm } else { 210mm }) - 2 * margin
  let header = page-header(title, subtitle, site-name, site-address)
  // The top margin grows with the header, which wraps for a long name or address.
  context {
    set page(
      paper: "a4",
      flipped: landscape,
      margin: (x: margin, top: 17mm + measure(header, width: content-width).height, bottom: 22mm),
      header: header,
      header-ascent: 5mm,
      footer: page-footer([Times in #time-zone · Generated #generated-at by #generated-by], reference),
    )
    body
  }
}

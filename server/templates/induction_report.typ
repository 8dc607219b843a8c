#import "layout.typ": colors, data, record-document, secondary

#show: record-document.with(
  title: "Induction report",
  subtitle: data.fullName,
  site-name: data.siteName,
  site-address: data.siteAddress,
  time-zone: data.timeZone,
  generated-at: data.generatedAt,
  generated-by: data.generatedBy,
  reference: data.reference,
)

#let warning-box(messages) = block(
  width: 100%,
  above: 14pt,
  inset: 10pt,
  radius: 7pt,
  fill: colors.warning-background,
  text(weight: "semibold", fill: colors.warning, messages.join(linebreak())),
)

// Scales the image to the available width or to `max-height`, whichever is reached first.
#let uncropped-image(name, max-height) = layout(available => {
  let full-width-height = measure(image(name, width: available.width)).height
  image(name, width: available.width * calc.min(1, max-height / full-width-height))
})

#let card-caption(card) = {
  text(size: 11pt, weight: "bold", card.title)
  linebreak()
  secondary[No. #card.number · ]
  if card.expiredOn != none { text(weight: "semibold", fill: colors.warning, card.expiry) } else { secondary(card.expiry) }
}

#let card-photo(card) = block(radius: 4pt, clip: true, uncropped-image(card.photoMediaId, 90mm))

#let card-pair(cards) = block(breakable: false, above: 16pt, grid(
  columns: (50% - 7pt,) * cards.len(),
  column-gutter: 14pt,
  row-gutter: 8pt,
  ..cards.map(card-caption),
  ..cards.map(card-photo),
))

#block(inset: (top: 4pt), below: 11pt, text(size: 20pt, weight: "bold", data.fullName))
#data.trade · #data.company \
#secondary[Completed #data.completedAt]

#if data.warnings.len() > 0 { warning-box(data.warnings) }

#for cards in data.cards.chunks(2) { card-pair(cards) }

= Rules and notices
#if data.notices.len() == 0 {
  secondary[The site had no rules or notices.]
} else {
  block(sticky: true, below: 8pt, secondary[Ticked “I have read these” on #data.rulesAcknowledgedAt])
  enum(spacing: 8pt, ..data.notices)
}

= Safety documents
#if data.documents.len() == 0 {
  secondary[The site had no safety documents.]
} else {
  table(
    columns: (1fr, 22mm, 22mm, 22mm),
    table.header[Document][Version][Required][Opened],
    ..for document in data.documents {
      (
        document.title,
        str(document.versionNumber),
        if document.required [Yes] else [No],
        if document.isOpened [Yes] else [No],
      )
    },
  )
}

#block(breakable: false, above: 16pt)[
  = Signature
  #block(width: 80mm, below: 8pt, inset: (bottom: 4pt), stroke: (bottom: 0.75pt + colors.text), uncropped-image(
    data.signatureMediaId,
    32mm,
  ))
  #data.fullName · #data.completedAt
]

#import "layout.typ": colors, data, mark, secondary

#set document(title: "Gate poster: " + data.site-name, author: "Tallygate")
#set page(paper: "a4", margin: (x: 14mm, top: 14mm, bottom: 12mm))
#set text(font: "Noto Sans", fill: colors.text)
#set par(leading: 0.5em)

// Four modules of the coarsest symbol that can hold a link, which has 25 across 100 mm.
#let quiet-zone = 16mm

#let site-heading(scale) = stack(
  spacing: 12pt * scale,
  text(size: 26pt * scale, weight: "bold", fill: colors.success, data.site-name),
  text(size: 15pt * scale, secondary(data.site-address)),
)

// A long name or address shrinks to fit its row, so that the QR code never moves.
#let fitted-site-heading = layout(area => {
  let scale = 1.0
  while measure(site-heading(scale), width: area.width).height > area.height {
    scale *= 0.95
  }
  site-heading(scale)
})

#let step(number, title, detail) = stack(
  spacing: 10pt,
  circle(radius: 5.5mm, inset: 0pt, fill: colors.primary, align(
    center + horizon,
    text(size: 16pt, weight: "bold", str(number)),
  )),
  text(size: 15pt, weight: "bold", title),
  text(size: 12pt, secondary(detail)),
)

#let steps = grid(
  columns: (1fr, 1fr, 1fr),
  step(1, [Scan or type the code], [Use your phone’s camera]),
  step(2, [Induct once], [Have your cards ready]),
  step(3, [Sign in and off], [Every visit]),
)

#let no-phone-note = block(
  width: 100%,
  height: 100%,
  radius: 8mm,
  stroke: 1.25pt + colors.text,
  text(size: 15pt, weight: "bold")[No phone? See the site manager.],
)

#let footer = block(stroke: (top: 0.5pt + colors.border), inset: (top: 3mm), grid(
  columns: (auto, auto, 1fr),
  column-gutter: 6pt,
  align: (horizon, horizon, horizon + right),
  mark(20pt),
  text(size: 12pt, weight: "bold")[Tallygate],
  text(size: 8.5pt, secondary[#data.link · Printed #data.printed-on]),
))

#grid(
  columns: 1fr,
  rows: (18mm, 21mm, auto, 18mm, 1fr, 15mm, 17mm),
  align: center + horizon,
  align(top, text(size: 42pt, weight: "bold", tracking: -1pt)[Sign in before you enter]),
  fitted-site-heading,
  pad(y: quiet-zone, image(bytes(data.qr-svg), format: "svg", width: 100mm)),
  text(size: 70pt, weight: "bold", tracking: 10pt, data.code),
  steps,
  no-phone-note,
  align(bottom, footer),
)

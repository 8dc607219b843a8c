#import "layout.typ": colors, data, record-document, secondary, statistic

#let roll-call = data.rollCall
#let people = roll-call.people
#let added-count = people.filter(person => person.kind == "added").len()

#let warning(body) = par(text(weight: "semibold", fill: colors.warning, body))

#let writing-line(length) = block(above: 28pt, line(length: length, stroke: 0.5pt + colors.secondary))

#let person-cells(person) = (
  if person.markedSafeAt == none { text(weight: "bold", fill: colors.danger)[Not seen] } else [Safe],
  person.fullName,
  person.company,
  person.arrivedAt,
  person.markedSafeAt,
  (
    ..if person.kind == "visitor" { ("Visitor",) },
    ..if person.kind == "added" { ("Added: was not signed in",) },
    ..if person.isNoLongerListed { ("No longer signed in",) },
  ).join(" · "),
)

#show: record-document.with(
  title: "Evacuation roll call",
  subtitle: roll-call.startedAt + " to " + roll-call.finishedAt,
  site-name: data.siteName,
  site-address: data.siteAddress,
  time-zone: data.timeZone,
  generated-at: data.generatedAt,
  generated-by: data.generatedBy,
)

#stack(
  dir: ltr,
  spacing: 32pt,
  statistic(roll-call.notSeenCount, "not seen", fill: if roll-call.notSeenCount > 0 { colors.danger } else { colors.text }),
  statistic(roll-call.safeCount, "safe"),
  statistic(people.len() - added-count, "on the list"),
  statistic(added-count, "added"),
)

#v(4pt)
#if roll-call.listedAt == none [
  Taken by #roll-call.takenByName. The phone had no saved list of who was signed in.
] else [
  Taken by #roll-call.takenByName from the list as of #roll-call.listedAt.
]

#if roll-call.hasClockWarning { warning[The phone’s clock was more than 5 minutes out, so its times may be wrong.] }
#if roll-call.isReceivedLate { warning[Received after the site was archived.] }

#set table.cell(breakable: false)
#table(
  columns: (54pt, 3fr, 3fr, auto, auto, 3.2fr),
  table.header[Result][Name][Company][Arrived][Marked safe][Notes],
  ..people.map(person-cells).flatten(),
)
#if people.len() == 0 { secondary[Nobody was on the list.] }

#block(breakable: false, width: 100%, above: 20pt)[
  = Follow-up
  #for _ in range(3) { writing-line(100%) }

  = Signature
  #writing-line(50%)
]

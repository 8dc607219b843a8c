// The attendance register, and a worker's timesheet.

#import "layout.typ": colors, data, record-document, secondary, statistic

#show: record-document.with(
  title: data.title,
  subtitle: data.dates + " · " + data.filters,
  site-name: data.scopeName,
  site-address: data.scopeDetail,
  time-zone: data.timeZone,
  generated-at: data.generatedAt,
  generated-by: data.generatedBy,
  landscape: true,
)

// A word that is wider than its column may break anywhere.
#show regex("[^\\s\\u{200B}/-]{18,}"): word => word.text.clusters().join(sym.zws)
#show table: set text(size: 8pt)
#set table.cell(breakable: false)

#let format-duration(duration-ms) = {
  let minutes = calc.quo(duration-ms, 60000)
  let remainder = calc.rem(minutes, 60)
  str(calc.quo(minutes, 60)) + " h " + (if remainder < 10 { "0" }) + str(remainder)
}

#let get-visits-label(count) = if count == 1 { "visit" } else { "visits" }

#let highlight-if(condition, body) = {
  if condition { text(weight: "bold", fill: colors.warning, body) } else { body }
}

#let has-site-column = data.isTimesheet or data.siteCount > 1

// Each column is its heading, its width and a function from a row to its cell.
#let columns = (
  if has-site-column { ("Site", 1.15fr, row => row.site) },
  if not data.isTimesheet { ("Name", 1.15fr, row => row.name) },
  ("Company", 1.3fr, row => row.company),
  ("Trade", 0.9fr, row => row.trade),
  ("Reason", 1.3fr, row => row.reason),
  ("Inducted", 48pt, row => highlight-if(not row.isInducted, row.inducted)),
  ("Arrived", 48pt, row => row.arrival),
  ("Left", 78pt, row => highlight-if(row.isAutoClosed, row.departure)),
  ("Hours", 42pt, row => if row.durationMs != none { format-duration(row.durationMs) }),
  ("Notes", 1.7fr, row => row.notes),
).filter(column => column != none)

// A second-level header repeats when its day continues on the next page.
#let build-day-header(day) = table.header(level: 2, table.cell(
  colspan: columns.len(),
  fill: colors.muted,
  text(weight: "bold")[
    #day.date · #day.totals.attendanceCount #get-visits-label(day.totals.attendanceCount) ·
    #format-duration(day.totals.durationMs)
  ],
))

#let build-cells(row) = columns.map(((_, _, get-cell)) => get-cell(row))

#stack(
  dir: ltr,
  spacing: 28pt,
  statistic(data.totals.attendanceCount, get-visits-label(data.totals.attendanceCount)),
  ..if not data.isTimesheet {
    (statistic(data.personCount, if data.personCount == 1 { "person" } else { "people" }),)
  },
  statistic(format-duration(data.totals.durationMs), "signed off"),
  statistic(data.totals.autoClosedCount, "not signed off"),
)

#if data.days.len() == 0 {
  block(above: 24pt, secondary[No visits match these dates and filters.])
} else {
  table(
    columns: columns.map(((_, width, _)) => width),
    table.header(..columns.map(((heading, _, _)) => heading)),
    ..data.days.map(day => (build-day-header(day), day.rows.map(build-cells))).flatten(),
  )
}

#let describe-attendance(change) = {
  change.attendance
  if has-site-column { "\n" + change.site }
}

#if data.corrections.len() > 0 [
  = Corrections
  #table(
    columns: (auto, 1.3fr, 1fr, 1.1fr, 1fr, 1fr, 1.5fr),
    table.header[][Visit][Changed by][When][Was][Now][Reason],
    ..for (number, change) in data.corrections.enumerate(start: 1) {
      (str(number), describe-attendance(change), change.actor, change.time, change.oldValue, change.newValue, change.note)
    },
  )
]

#if data.voidings.len() > 0 [
  = Voided records
  #table(
    columns: (1.3fr, 1.3fr, 1fr, 1.1fr, 2fr),
    table.header[Visit][Was][Voided by][When][Reason],
    ..for change in data.voidings {
      (describe-attendance(change), change.oldValue, change.actor, change.time, change.note)
    },
  )
]

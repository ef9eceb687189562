export const PAGE_MARGIN_POINTS = 36;

// The document cannot see the app's fonts. Score marks are outlines, so that they survive a
// printer that drops backgrounds or colour.
export const DOCUMENT_STYLES = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; }
body {
  margin: 0; color: #12211A; background: #FFFFFF; overflow-wrap: anywhere;
  font: 12px/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1, h2, .totals b { font-family: ui-serif, Georgia, "Noto Serif", serif; }
h1 { margin: 0 0 6px; color: #0B5132; font-size: 30px; line-height: 1.15; }
h2 { margin: 20px 0 6px; font-size: 19px; break-after: avoid; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
tr, section { break-inside: avoid; }
.muted { color: #55655B; }
.note { white-space: pre-wrap; }

header {
  display: flex; align-items: center; justify-content: space-between; gap: 16px;
  margin-bottom: 20px; padding-bottom: 16px; border-bottom: 3px solid #0B5132;
}
.totals { display: flex; flex: none; text-align: center; }
.totals div { min-width: 78px; padding: 0 10px; }
.totals div + div { border-left: 1px solid #C5CFC2; }
.totals b { display: block; font-size: 34px; line-height: 1.15; }

.card { width: calc(100% - 1px); font-size: 11px; }
.card th, .card td { height: 25px; padding: 0 1px; border: 1px solid #C5CFC2; }
.card td { min-width: 22px; text-align: center; white-space: nowrap; }
.card th { width: 12%; padding: 2px 6px; color: #55655B; font-weight: normal; text-align: left; }
.card .header > * { color: #0B5132; background: #DDEEDF; font-weight: bold; }
.card .total, .card .strokes td { font-weight: bold; }
.card .total { padding: 0 3px; }
.card .strokes td { height: 32px; }
.mark {
  display: inline-flex; align-items: center; justify-content: center;
  width: 21px; height: 21px; vertical-align: middle;
}
.birdie, .eagleOrBetter { color: #C0321F; border: 1px solid; border-radius: 50%; }
.bogey, .doubleOrWorse { color: #1F4E79; border: 1px solid; border-radius: 4px; }
.eagleOrBetter, .doubleOrWorse { border: 3px double; }
.legend { margin-top: 8px; font-size: 10px; }
.legend .mark { width: 12px; height: 12px; margin: 0 4px 2px 12px; }
.legend .mark:first-child { margin-left: 0; }

.standings th, .standings td { padding: 4px 0; border-bottom: 1px solid #C5CFC2; text-align: right; }
.standings th { color: #55655B; font-weight: normal; }
.standings tr > :first-child { width: 28px; text-align: left; }
.standings tr > :nth-child(2) { width: 68%; text-align: left; }

.holes { display: grid; grid-template-columns: 1fr 1fr; gap: 30px; padding-bottom: 12px; }
section:last-child .holes { padding-bottom: 0; }
.holes h3 {
  display: flex; justify-content: space-between; margin: 0 0 3px; padding-bottom: 3px;
  border-bottom: 1px solid; font-size: 12px; break-after: avoid;
}
.holes h3 span { font-weight: normal; }
.stroke { display: grid; grid-template-columns: 20px 94px 1fr; padding: 1px 0; break-inside: avoid; }
.stroke .note { grid-column: 2 / 4; font-style: italic; }
.breakable, .breakable .stroke { break-inside: auto; }
`;

import { INKS } from './markup';

export const reportStyles = (paper: 'a4' | 'letter'): string => `
@page { size: ${paper}; margin: 12mm 13mm 14mm; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt Helvetica, Arial, sans-serif; color: ${INKS.secondary} } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0 auto; max-width: 190mm; font: 8.5pt/1.25 Helvetica, Arial, sans-serif; color: ${INKS.text}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 16pt } h2 { margin: 0; font-size: 9pt; color: ${INKS.secondary} } h3 { margin: 0 0 2pt; font-size: 9pt; color: ${INKS.tint}; break-after: avoid }
p { margin: 0 } small, .note { color: ${INKS.secondary}; font-size: 7.5pt; font-weight: normal } .note { margin-bottom: 2pt; break-after: avoid }
header { border-bottom: 1.5pt solid ${INKS.text}; padding-bottom: 5pt }
header div { display: flex; flex-wrap: wrap; gap: 2pt 16pt; margin-top: 3pt } header .wide { width: 100%; white-space: pre-wrap }
article + article { break-before: page } article + article svg { max-height: 70mm }
.answer { display: flex; gap: 14pt; align-items: center; margin: 7pt 0; break-inside: avoid } .answer > :last-child { flex: 1 } .figure { font-size: 22pt; font-weight: bold; white-space: nowrap }
.statement { padding: 4pt 7pt; margin: 2pt 0; border-left: 3pt solid }
.good { background: ${INKS.goodWash}; border-color: #136B2E } .info { background: #E6EEFB; border-color: ${INKS.tint} }
.caution { background: #FFF0D1; border-color: ${INKS.caution} } .danger { background: #FDE6E5; border-color: ${INKS.danger} } .excluded { color: ${INKS.secondary}; font-style: italic }
.facts { columns: 3; column-gap: 14pt } .facts section { break-inside: avoid; padding-bottom: 6pt } .facts section:only-child { column-span: all; max-width: 100mm }
.fact { display: flex; flex-wrap: wrap; column-gap: 6pt; padding: 1pt 0; border-top: .4pt solid ${INKS.hairline} } .fact b, .fact small { flex-grow: 1; text-align: right } .fact small { width: 100% }
.within { color: #136B2E } .outside { color: ${INKS.danger}; font-weight: bold }
.plots { display: flex; gap: 14pt; break-inside: avoid; margin-bottom: 6pt } figure { flex: 1; margin: 0 } svg { display: block; width: 100%; max-height: 78mm }
.tables { display: flex; gap: 14pt } .tables > * { flex: auto } .tables > * + * { flex: 0 0 40% } .listing { margin-bottom: 8pt } .short { break-inside: avoid }
table { width: 100%; border-collapse: collapse } tr { break-inside: avoid } th { border-bottom: .8pt solid ${INKS.text} } td { border-bottom: .4pt solid ${INKS.hairline} }
th, td { padding: 1.2pt 3pt; text-align: right; white-space: nowrap } .words { text-align: left; white-space: normal; overflow-wrap: break-word }
footer { break-inside: avoid; border-top: .8pt solid ${INKS.text}; padding-top: 4pt } .signature { display: flex; gap: 24pt; margin-top: 20pt } .signature p { flex: 1; border-top: .4pt solid ${INKS.secondary} }
`;

import { LIGHT_INKS as INKS } from '../../presentation/light-inks';
import { GAP } from './boxes';
import { FACT, STATEMENT } from './chapter';
import { GUTTER, PAGE_WIDTH, TYPES, type Type } from './measure';
import { CELL_PADDING } from './table';

/** The room under the running head, less 3% for printers with wider margins. */
export const PAGE_HEIGHTS = { a4: 970, letter: 905 };
export const SIGNING_ROOM = 30;

const typeRule = ([name, { size, line, isBold }]: [string, Type]): string =>
  `.${name} { font-size: ${size}px; line-height: ${line}px; font-weight: ${isBold ? 'bold' : 'normal'} }`;

// WebKit scales a body of fixed width to the paper's, so lines break there as they do in Chromium.
export const reportStyles = (paper: 'a4' | 'letter'): string => `
@page { size: ${paper}; margin: 12mm 13mm 14mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0 auto; width: ${PAGE_WIDTH}px; font: ${TYPES.body.size}px/${TYPES.body.line}px Helvetica, Arial, sans-serif; color: ${INKS.text}; font-variant-numeric: tabular-nums; text-rendering: geometricPrecision; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
${Object.entries(TYPES).map(typeRule).join(' ')}
h2, .note { color: ${INKS.secondary} } h3 { color: ${INKS.tint} }
article + article { break-before: page } @media screen { article { margin: 32px 0 } }
header, section, table, .paragraph, .row, .running { margin-bottom: ${GAP}px } .paragraph { white-space: pre-wrap }
.row, .running, .signature { display: flex; gap: ${GUTTER}px } .row > *, .signature > * { flex: 1; min-width: 0 }
.running { border-bottom: 1px solid ${INKS.text}; white-space: nowrap } .running > :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis }
.statement { padding: ${STATEMENT.down}px ${STATEMENT.across}px; margin-bottom: ${STATEMENT.below}px; border-left: ${STATEMENT.bar}px solid }
.good { background: ${INKS.goodWash}; border-color: #136B2E } .info { background: #E6EEFB; border-color: ${INKS.tint} }
.caution { background: #FFF0D1; border-color: ${INKS.caution} } .danger { background: #FDE6E5; border-color: ${INKS.danger} } .excluded { color: ${INKS.secondary}; font-style: italic }
.fact { display: flex; flex-wrap: wrap; column-gap: ${FACT.gap}px; padding: ${FACT.down}px 0; border-top: ${FACT.rule}px solid ${INKS.hairline} } .fact b, .fact p { flex-grow: 1; text-align: right } .fact p { width: 100% }
.within > :last-child { color: #136B2E } .outside > :last-child { color: ${INKS.danger}; font-weight: bold }
svg { display: block; width: 100% }
table { width: 100%; table-layout: fixed; border-spacing: 0 } th { border-bottom: 1px solid ${INKS.text}; vertical-align: bottom } td { border-bottom: 1px solid ${INKS.hairline}; white-space: nowrap }
th, td { padding: ${CELL_PADDING.down}px ${CELL_PADDING.across}px; text-align: right } .words { text-align: left; white-space: normal }
.signature { margin-top: ${SIGNING_ROOM - 1}px } .signature p { border-top: 1px solid ${INKS.secondary} }
`;

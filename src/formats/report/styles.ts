import { LIGHT_INKS as INKS } from '../../presentation/light-inks';
import { GAP, SECTION } from './boxes';
import { FACT, OVER_A_PLOT, STATEMENT } from './figures';
import { LOGO, SIGNING_ROOM, STAMP } from './job-boxes';
import { LIMIT_ROW } from './limits-box';
import { GUTTER, PAGE_WIDTH, TYPES, type Type } from './measure';
import { CELL_PADDING } from './table';

/** The room inside the margins, less 3% for printers with wider ones. */
export const PAGE_HEIGHTS = { a4: 990, letter: 925 };
/** Of the line at the head of a page, and of that at its foot. */
export const RUNNING_HEIGHT = 20;
const ON_SCREEN = { margin: 44, between: 16 };
export const SHEET_WIDTH = PAGE_WIDTH + 2 * (ON_SCREEN.margin + ON_SCREEN.between);

const typeRule = ([name, { size, line, isBold }]: [string, Type]): string =>
  `.${name} { font-size: ${size}px; line-height: ${line}px; font-weight: ${isBold ? 'bold' : 'normal'} }`;

const toneRule = ([tone, ink]: [string, 'good' | 'tint' | 'caution' | 'danger']): string =>
  `.${tone} { background: ${INKS[`${ink}Wash`]}; border-color: ${INKS[ink]} } .stamp.${tone} .firm { color: ${INKS[ink]} }`;

// WebKit breaks a flex column wrongly at the end of a page, so the pages are plain blocks.
// It scales a body of fixed width to the paper's, so lines break there as they do in Chromium.
export const reportStyles = (paper: 'a4' | 'letter'): string => `
@page { size: ${paper}; margin: 14mm 13mm 12mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0 auto; width: ${PAGE_WIDTH}px; font: ${TYPES.body.size}px/${TYPES.body.line}px Helvetica, Arial, sans-serif; color: ${INKS.text}; font-variant-numeric: tabular-nums; text-rendering: geometricPrecision; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
${Object.entries(TYPES).map(typeRule).join(' ')}
.note, .label { color: ${INKS.secondary} }
article + article { break-before: page } .summary { overflow: hidden }
.contents { display: flow-root; min-height: ${PAGE_HEIGHTS[paper] - 2 * RUNNING_HEIGHT}px }
@media screen { html { background: ${INKS.hairline} } body { width: ${SHEET_WIDTH}px } article { margin: ${ON_SCREEN.between}px; padding: ${ON_SCREEN.margin}px; background: #FFF } }
.facts, .result, table, .paragraph, .row { margin-bottom: ${GAP}px } .paragraph { white-space: pre-wrap }
header, .row, .running { display: flex; gap: ${GUTTER}px } header div, .row > * { flex: 1; min-width: 0 }
.running { height: ${RUNNING_HEIGHT}px; white-space: nowrap } .running p { overflow: hidden; text-overflow: ellipsis } .running > :first-child { flex: 1 } .running > :last-child { max-width: 50% }
.foot { padding-top: 5px; border-top: 1px solid ${INKS.hairline} }
header { align-items: center; padding-bottom: ${GAP}px; margin-bottom: ${2 * GAP - 2}px; border-bottom: 2px solid ${INKS.text} } header img { flex: none; max-width: ${LOGO.width}px; max-height: ${LOGO.height}px }
.kind { text-align: right; font-weight: bold; letter-spacing: 0.08em; text-transform: uppercase; color: ${INKS.tint} }
.section { padding: ${SECTION.above}px 0 ${SECTION.under}px; margin-bottom: ${SECTION.below}px; border-bottom: 1px solid; color: ${INKS.tint} }
.stamp { padding: ${STAMP.down}px ${STAMP.across}px; border: 1px solid; border-radius: 3px } .stamp .note { color: inherit } .doubt { color: ${INKS.caution} }
.statement { padding: ${STATEMENT.down}px ${STATEMENT.across}px; margin-bottom: ${STATEMENT.below}px; border-left: ${STATEMENT.bar}px solid } .statement.note { padding-block: ${STATEMENT.dense}px; color: inherit }
${Object.entries({ good: 'good', info: 'tint', caution: 'caution', danger: 'danger' } as const)
  .map(toneRule)
  .join(' ')}
.excluded { color: ${INKS.secondary}; font-style: italic }
.fact { display: flex; flex-wrap: wrap; column-gap: ${FACT.gap}px; padding: ${FACT.down}px 0; border-bottom: ${FACT.rule}px solid ${INKS.hairline} } .fact b, .fact p { flex-grow: 1; text-align: right } .fact p { width: 100% }
.within > :last-child { color: ${INKS.good} } .outside > :last-child { color: ${INKS.danger}; font-weight: bold }
svg { display: block; width: 100%; margin-top: ${OVER_A_PLOT}px }
table { width: 100%; table-layout: fixed; border-spacing: 0 } th { border-bottom: 1px solid ${INKS.text}; vertical-align: bottom } td { border-bottom: 1px solid ${INKS.hairline}; white-space: nowrap }
th, td { padding: ${CELL_PADDING.down}px ${CELL_PADDING.across}px; text-align: right } .words { text-align: left; white-space: normal }
.limits tr > * { padding: ${LIMIT_ROW.down}px ${LIMIT_ROW.across}px; white-space: normal; border-color: ${INKS.hairline} } .limits tr > :nth-child(-n + 2) { padding-left: 0; text-align: left } .limits tr > :last-child { text-align: center }
.limits td:last-child { background: ${INKS.cautionWash}; color: ${INKS.caution} } .limits .is-within td:last-child { background: ${INKS.goodWash}; color: ${INKS.good} } .limits .is-outside td:last-child { background: ${INKS.dangerWash}; color: ${INKS.danger} }
.signature { margin-top: ${SIGNING_ROOM - 3}px; padding-top: 2px; border-top: 1px solid ${INKS.text} }
`;

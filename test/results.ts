// Short ways from a project to what its screens and files show.
import Papa from 'papaparse';
import { evaluate } from '../src/analysis/evaluate';
import { subjectOf } from '../src/analysis/subject';
import { writeExport } from '../src/formats/writing/exports';
import { createFormat } from '../src/presentation/format';
import { headlineOf } from '../src/presentation/headline';
import { DEFAULT_SETTINGS } from '../src/project/settings';

export const formatOf = (project) => createFormat(project, DEFAULT_SETTINGS);

export const firstObject = (project) => evaluate(project).objects[0];
export const ringResults = (project) => evaluate(project).objects.flatMap(({ rings }) => rings);
export const firstRing = (project) => ringResults(project)[0];
export const fitsOf = (project) => ringResults(project).map(({ fit }) => fit);
export const ringSizes = (project) => ringResults(project).map(({ points }) => points.length);

export const headline = (project, scope = null) => headlineOf(subjectOf(project, scope), formatOf(project));

/** A table's rows in order, each with its figures under the names of their columns. */
export const rowsOf = (table) =>
  table.first(table.count).map((index) => {
    const { figures, ...row } = table.row(index);
    return { ...row, ...Object.fromEntries(table.columns.map(({ name }, i) => [name, figures[i]])) };
  });

export const exportOf = (kind, project, { scope = null, ...settings } = {}) =>
  writeExport(kind, subjectOf(project, scope), { ...DEFAULT_SETTINGS, ...settings });

export const contentOf = (kind, project, options) => exportOf(kind, project, options).file.content;

export const csvRows = (kind, project, options) =>
  Papa.parse(contentOf(kind, project, options), { header: true, skipEmptyLines: true }).data;

import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { subjectOfList, type Subject } from '../../analysis/subject';
import { keepLatest } from '../../math/memoize';
import type { Format } from '../../presentation/format';
import { offeredSections } from '../../presentation/report/plan';
import { chosenSections, REPORT_SECTIONS, type ReportSectionName } from '../../presentation/report/sections';
import { LETTERHEAD, REPORT_SCREEN as WORDS } from '../../presentation/words/export';
import { saveExport, tickSection, writePreview } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { levelListOf } from '../../state/level-actions';
import { Button } from '../../ui/button';
import { afterNextFrame } from '../../ui/catching-up';
import { CheckboxRow } from '../../ui/checkbox';
import { Segments } from '../../ui/choice';
import { Group } from '../../ui/group';
import { Page } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { Letterhead } from '../settings/letterhead';
import type { ProjectProps, SubjectProps } from '../shared/project-gate';
import { goBack } from '../shared/routes';
import { JobDetails } from './job-details';
import { ReportPages } from './report-pages';

const lastOffered = keepLatest<ReportSectionName[]>();

/** It takes a look at every object, so it is worked out while the preview is being read. */
const offeredFor = (subject: Subject, format: Format): ReportSectionName[] =>
  lastOffered(subject, [format], () => offeredSections(subject, format));

function Preview({ subject }: SubjectProps): ReactElement | null {
  const [html, setHtml] = useState<string>();
  useEffect(() => {
    let isWanted = true;
    void writePreview(subject).then((written) => isWanted && setHtml(written));
    return () => void (isWanted = false);
  }, [subject]);
  const format = useFormat(subject.project);
  useEffect(() => {
    if (html) return afterNextFrame(() => offeredFor(subject, format));
  }, [html, subject, format]);
  return html ? <ReportPages html={html} /> : null;
}

function Sections({ subject }: SubjectProps): ReactElement {
  const chosen = chosenSections(subject);
  // A tick shows at once, and seldom changes what is offered.
  const offered = offeredFor(useDeferredValue(subject), useFormat(subject.project));
  return (
    <Page>
      <Group title={WORDS.afterPageOne} note={WORDS.sectionsNote}>
        {offered.map((name) => (
          <CheckboxRow
            key={name}
            label={REPORT_SECTIONS[name].title}
            detail={REPORT_SECTIONS[name].detail}
            checked={chosen.includes(name)}
            onChange={(isTicked) => tickSection(subject, name, isTicked)}
          />
        ))}
      </Group>
    </Page>
  );
}

export function ReportScreen({ subject }: SubjectProps): ReactElement {
  const [tab, setTab] = useState<(typeof WORDS.tabs.options)[number]['value']>('preview');
  return (
    <Screen
      title={WORDS.title}
      subtitle={subject.project.name}
      onBack={goBack}
      tabs={<Segments {...WORDS.tabs} value={tab} onChange={setTab} />}
      footer={
        <Button
          kind="filled"
          icon={Share}
          label={Platform.OS === 'web' ? WORDS.print : WORDS.share}
          onPress={() => void saveExport('html', subject)}
        />
      }
    >
      {tab === 'preview' && <Preview subject={subject} />}
      {tab === 'details' && (
        <Page>
          <JobDetails project={subject.project} />
          <Group title={LETTERHEAD.title} note={LETTERHEAD.limit}>
            <Letterhead />
          </Group>
        </Page>
      )}
      {tab === 'sections' && <Sections subject={subject} />}
    </Screen>
  );
}

export function LevelsReportScreen({ project }: ProjectProps): ReactElement {
  return <ReportScreen subject={useMemo(() => subjectOfList(project, levelListOf(project)), [project])} />;
}

import type { ReactElement } from 'react';
import type { Fact } from '../../presentation/facts';
import { countOf } from '../../presentation/format';
import { doubtfulRings, restsOnSuspects, structureVerdict } from '../../presentation/structure-verdict';
import { structureFindings } from '../../presentation/tolerances';
import { useFormat } from '../../state/hooks';
import { fittedOnly } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Answer } from '../shared/answer';
import { useExclusion } from '../shared/exclusion';
import { openPage } from '../shared/routes';

const RINGS_OFFERED = 4;

/** The structure's main figure, and a way to each ring that puts it in doubt. */
export function StructureAnswer({
  project,
  answer,
}: {
  readonly project: Project;
  readonly answer: Fact;
}): ReactElement {
  const { exclude, undoButton } = useExclusion(project.points);
  const format = useFormat(project);
  const doubtful = doubtfulRings(project);
  const suspects = fittedOnly(doubtful).flatMap(({ fit, points }) =>
    fit.suspects.map(({ index }) => points[index].id),
  );
  const findings = structureFindings(project, format).map((finding) => (
    <Banner key={finding.title} {...finding} />
  ));
  return (
    <Answer {...answer} doubtful={restsOnSuspects(project)}>
      {doubtful.length === 0 && findings}
      <Banner {...structureVerdict(project, format)}>
        {doubtful.length > 0 && (
          <ButtonRow>
            {doubtful.slice(0, RINGS_OFFERED).map(({ ring }) => (
              <Button
                key={ring.key}
                label={`Open ring ${ring.name}`}
                onPress={() => openPage(project.id, 'results', ring.key)}
              />
            ))}
            {suspects.length > 0 && (
              <Button
                label={`Exclude ${countOf(suspects.length, 'suspect point')}`}
                onPress={() => exclude(suspects)}
              />
            )}
          </ButtonRow>
        )}
      </Banner>
      {undoButton}
      {doubtful.length > 0 && findings}
    </Answer>
  );
}

import type { ReactElement } from 'react';
import type { Format } from '../../presentation/format';
import { radiusFact } from '../../presentation/ring-facts';
import { ringFindings } from '../../presentation/tolerances';
import { cautionsOf, verdictOf } from '../../presentation/verdict';
import type { FittedRing } from '../../analysis/evaluation';
import type { Project } from '../../project/project';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Answer } from '../shared/answer';
import { useExclusion } from '../shared/exclusion';
import { openCylinder } from '../shared/open-cylinder';
import { openPage } from '../shared/routes';
import { changeFitOptions } from './change-fit-options';
import { SuspectCard } from './suspect-card';

interface Props {
  readonly project: Project;
  readonly result: FittedRing;
  readonly format: Format;
}

/** The radius and whether to trust it. Suspects that move the answer come before it. */
export function VerdictSection({ project, result, format }: Props): ReactElement {
  const { exclude, undoButton } = useExclusion(result.points);
  const { fit } = result;
  const leads = !!fit.withoutSuspects?.movesAnswer;
  const suspects = <SuspectCard result={result} format={format} onExclude={exclude} />;
  // They come before a green verdict, which a glance would take for a pass.
  const findings = ringFindings(result, project.design, format).map((finding) => (
    <Banner key={finding.title} {...finding} />
  ));
  return (
    <>
      {leads && suspects}
      <Answer
        {...radiusFact(fit, project.fitOptions, format)}
        {...(leads && { label: 'Radius, with the suspect points' })}
        doubtful={leads || fit.verdict === 'notOneCircle'}
      >
        {fit.verdict === 'good' && findings}
        {fit.verdict === 'checkPoints' && !leads && suspects}
        {fit.verdict !== 'checkPoints' && (
          <Banner {...verdictOf(result, format)}>
            {(fit.verdict === 'notOneCircle' || fit.verdict === 'wideScatter') && (
              <ButtonRow>
                <Button kind="filled" label="Fit a cylinder" onPress={openCylinder} />
                <Button label="Split into rings" onPress={() => openPage(project.id, 'rings')} />
              </ButtonRow>
            )}
          </Banner>
        )}
        {fit.verdict !== 'good' && findings}
        {undoButton}
        {cautionsOf(result, format).map(({ code, ...statement }) => (
          <Banner key={code} {...statement}>
            {code === 'plumbWall' && (
              <Button
                kind="plain"
                label="Use the free plane"
                onPress={() => changeFitOptions({ plane: 'free' })}
              />
            )}
          </Banner>
        ))}
      </Answer>
    </>
  );
}

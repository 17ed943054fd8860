import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { CHANGE } from '../../presentation/words/change';
import { comparedWith, editEarlierSurvey, withoutEarlierSurvey } from '../../project/earlier-surveys';
import { changeSurvey } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { timeOf } from '../../project/survey-date';
import { rearrange, updateResult } from '../../state/result-actions';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import type { ProjectProps } from '../shared/project-gate';

/** Among the earlier surveys, or `present`. */
type Place = number | 'present';

interface SheetProps {
  readonly survey: { readonly place: Place; readonly name: string; readonly date: string };
  readonly onClose: () => void;
}

const withDate = (project: Project, place: Place, date: string): Project =>
  place === 'present' ? changeSurvey(project, { date }) : editEarlierSurvey(project, place, () => ({ date }));

function SurveySheet({ survey, onClose }: SheetProps): ReactElement {
  const { place } = survey;
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title={survey.name} onClose={onClose}>
      <Group>
        <TextField
          {...CHANGE.date}
          maxLength={120}
          value={survey.date}
          help={survey.date.trim() && timeOf(survey.date) === null ? CHANGE.unclearDate : undefined}
          onChange={(date) => updateResult((current) => withDate(current, place, date), 'soon')}
        />
      </Group>
      {place !== 'present' && (
        <Group>
          {place > 0 && (
            <Row
              tone="tint"
              label={CHANGE.compareWith}
              onPress={closing(() => updateResult((current) => comparedWith(current, place)))}
            />
          )}
          <Row
            tone="danger"
            icon={Trash2}
            label={CHANGE.remove}
            onPress={closing(
              () => void rearrange(CHANGE.removed, (current) => withoutEarlierSurvey(current, place)),
            )}
          />
        </Group>
      )}
    </Sheet>
  );
}

export function SurveyList({ project }: ProjectProps): ReactElement {
  const [open, setOpen] = useState<Place | null>(null);
  const surveys: SheetProps['survey'][] = [
    { place: 'present', name: CHANGE.present, date: project.survey.date },
    ...project.earlierSurveys.map(({ name, date }, place) => ({ place, name, date })),
  ];
  const opened = surveys.find(({ place }) => place === open);
  return (
    <>
      <Group title={CHANGE.surveys} note={surveys.length < 3 ? CHANGE.surveysNote : undefined}>
        {surveys.map(({ place, name, date }) => (
          <Row
            opens
            key={place}
            testID="survey-row"
            label={name}
            value={date.trim() || CHANGE.noDate}
            detail={place === 0 && surveys.length > 2 ? CHANGE.compared : undefined}
            onPress={() => setOpen(place)}
          />
        ))}
      </Group>
      {opened && <SurveySheet survey={opened} onClose={() => setOpen(null)} />}
    </>
  );
}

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
  readonly project: Project;
  readonly place: Place;
  readonly onClose: () => void;
}

const withDate = (project: Project, place: Place, date: string): Project =>
  place === 'present' ? changeSurvey(project, { date }) : editEarlierSurvey(project, place, () => ({ date }));

const surveyAt = (
  { survey, earlierSurveys }: Project,
  place: Place,
): { name: string; date: string } | undefined =>
  place === 'present' ? { name: CHANGE.present, date: survey.date } : earlierSurveys[place];

function SurveySheet({ project, place, onClose }: SheetProps): ReactElement | null {
  const survey = surveyAt(project, place);
  if (!survey) return null;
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
  const places: Place[] = ['present', ...project.earlierSurveys.keys()];
  return (
    <>
      <Group title={CHANGE.surveys} note={places.length < 3 ? CHANGE.surveysNote : undefined}>
        {places.map((place) => (
          <Row
            opens
            key={place}
            testID="survey-row"
            label={surveyAt(project, place)?.name ?? ''}
            value={surveyAt(project, place)?.date.trim() || CHANGE.noDate}
            detail={place === 0 && places.length > 2 ? CHANGE.compared : undefined}
            onPress={() => setOpen(place)}
          />
        ))}
      </Group>
      {open !== null && <SurveySheet project={project} place={open} onClose={() => setOpen(null)} />}
    </>
  );
}

import { checklistName, checklistProgress } from '@efb/shared/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ChecklistEditor } from '../components/checklists/ChecklistEditor';
import { BackBar } from '../components/shell/BackBar';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Checkbox } from '../components/ui/Checkbox';
import { DeleteButton } from '../components/ui/DeleteButton';
import { Page } from '../components/ui/layout';
import { Undo2 } from '../lib/icons';
import type { RecordRoute } from '../navigation/routeParams';
import { changeItem, changeItems } from '../stores/checklists';
import { removeRecord, useTable } from '../stores/records';

export function ChecklistScreen({ route }: RecordRoute): ReactNode {
  const { goBack } = useNavigation();
  const { id } = route.params;
  const checklist = useTable('checklists').get(id);
  const [isEditing, setIsEditing] = useState(checklist?.items.length === 0);
  if (!checklist) return <BackBar title="This checklist was deleted" />;

  const remove = (): void => {
    goBack();
    removeRecord('checklists', id);
  };
  return (
    <>
      <BackBar title={checklistName(checklist)}>
        <Button
          kind={isEditing ? 'main' : 'plain'}
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      </BackBar>
      {isEditing ? (
        <ChecklistEditor checklist={checklist}>
          <DeleteButton label="Delete checklist" consequence="All its items go with it." onDelete={remove} />
        </ChecklistEditor>
      ) : (
        <Page readable>
          <Card title="Items" note={checklistProgress(checklist)}>
            {checklist.items.map((item) => (
              <Checkbox
                key={item.id}
                label={item.text.trim() || 'Unnamed item'}
                checked={item.done}
                onChange={(done) => changeItem(id, item.id, { done })}
              />
            ))}
          </Card>
          <Button
            label="Reset"
            icon={Undo2}
            onPress={() => changeItems(id, (items) => items.map((item) => ({ ...item, done: false })))}
          />
        </Page>
      )}
    </>
  );
}

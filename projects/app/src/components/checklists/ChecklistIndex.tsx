import { checklistName, checklistProgress } from '@efb/shared/domain/checklists';
import { ascendingBy } from '@efb/shared/domain/order';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Plus, SquareCheck } from '../../lib/icons';
import { newId } from '../../lib/newId';
import { putRecord, useTable } from '../../stores/records';
import { SPACE } from '../../theme/tokens';
import { NothingYet } from '../shell/NothingYet';
import { Button } from '../ui/Button';
import { LIST_PROPS } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

export function ChecklistIndex(): ReactNode {
  const { navigate } = useNavigation();
  const checklists = [...useTable('checklists').values()].sort(
    ascendingBy(({ title }) => title.toLowerCase()),
  );
  const create = (): void => {
    const id = newId();
    putRecord('checklists', { id, title: '', items: [] });
    navigate('Checklist', { id });
  };
  return (
    <FlatList
      {...LIST_PROPS}
      ListHeaderComponent={
        <Button
          kind="main"
          label="New checklist"
          icon={Plus}
          onPress={create}
          style={{ marginBottom: SPACE.md }}
        />
      }
      ListEmptyComponent={
        <NothingYet
          icon={SquareCheck}
          title="No checklists"
          message="Write your own, and tick them off on every flight."
        />
      }
      data={checklists}
      renderItem={({ item }) => (
        <ListRow
          title={checklistName(item)}
          detail={checklistProgress(item)}
          onPress={() => navigate('Checklist', { id: item.id })}
        />
      )}
    />
  );
}

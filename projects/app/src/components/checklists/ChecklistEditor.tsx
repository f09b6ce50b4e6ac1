import { refuse } from '@efb/shared/domain/outcome';
import { readName } from '@efb/shared/domain/typedText';
import { type Checklist, type ChecklistItem, MAX_CHECKLIST_ITEMS } from '@efb/shared/records/checklist';
import { MAX_TITLE_CHARS } from '@efb/shared/records/fields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { readForm, useTextField } from '../../hooks/useForm';
import { ChevronUp, GripVertical, Plus, X } from '../../lib/icons';
import { newId } from '../../lib/newId';
import { changeItem, changeItems, moveItem } from '../../stores/checklists';
import { updateRecord, useRecords } from '../../stores/records';
import { SPACE, TOUCH_PT } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, LIST_PROPS, Row, SCROLL_PROPS } from '../ui/layout';
import { TextField } from '../ui/TextField';

function ItemRow({
  checklistId,
  item,
  index,
}: {
  checklistId: string;
  item: ChecklistItem;
  index: number;
}): ReactNode {
  const name = `item ${index + 1}`;
  // The grid hands an item on a render late, which would move the caret of a field that showed it.
  const text = useRecords(
    ({ tables }) => tables.checklists.get(checklistId)?.items.find(({ id }) => id === item.id)?.text ?? '',
  );
  return (
    <Row gap="xs" align="top">
      <Sortable.Handle>
        <View role="img" aria-label={`Drag ${name}`} style={styles.handle}>
          <Icon shape={GripVertical} tone="secondary" />
        </View>
      </Sortable.Handle>
      <TextField
        label={`Text of ${name}`}
        unlabelled
        fit="row"
        maxChars={MAX_TITLE_CHARS}
        value={text}
        onChange={(typed) => changeItem(checklistId, item.id, { text: typed })}
      />
      <Button
        label={`Move ${name} up`}
        icon={ChevronUp}
        iconOnly
        disabled={index === 0}
        onPress={() => moveItem(checklistId, item.id, index - 1)}
      />
      <Button
        label={`Remove ${name}`}
        icon={X}
        iconOnly
        onPress={() => changeItems(checklistId, (items) => items.filter(({ id }) => id !== item.id))}
      />
    </Row>
  );
}

export function ChecklistEditor({
  checklist,
  children,
}: {
  checklist: Checklist;
  children: ReactNode;
}): ReactNode {
  const { id, items } = checklist;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const text = useTextField('', (typed) =>
    items.length < MAX_CHECKLIST_ITEMS
      ? readName(typed)
      : refuse(`A checklist holds at most ${MAX_CHECKLIST_ITEMS} items`),
  );
  const add = (): void => {
    const item = readForm({ text });
    if (!item) return;
    changeItems(id, (before) => [...before, { ...item, id: newId(), done: false }]);
    text.props.onChange('');
  };

  return (
    <Animated.ScrollView
      {...SCROLL_PROPS}
      ref={scroller}
      contentContainerStyle={LIST_PROPS.contentContainerStyle}
    >
      <Column>
        <TextField
          label="Checklist name"
          autoCapitalize="sentences"
          maxChars={MAX_TITLE_CHARS}
          value={checklist.title}
          onChange={(title) => updateRecord('checklists', id, { title })}
        />
        <Sortable.Grid
          data={items}
          rowGap={SPACE.sm}
          customHandle
          dragActivationDelay={0}
          dragActivationFailOffset={TOUCH_PT}
          activeItemScale={1}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          onDragEnd={({ key, toIndex }) => moveItem(id, key, toIndex)}
          renderItem={({ item, index }) => <ItemRow checklistId={id} item={item} index={index} />}
        />
        <TextField
          label="New item"
          autoCapitalize="sentences"
          maxChars={MAX_TITLE_CHARS}
          blurOnSubmit={false}
          onSubmitEditing={add}
          beside={<Button label="Add item" icon={Plus} onPress={add} />}
          {...text.props}
        />
        {children}
      </Column>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_PT, height: TOUCH_PT, alignItems: 'center', justifyContent: 'center' },
});

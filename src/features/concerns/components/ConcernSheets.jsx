import { RecordPicker } from '../../../components';
import { ActionSheet } from '../../../design-system';
import { useSetParent } from '../useSetParent';

/** `edit` is null or `{member, step}`, where `step` is 'menu', 'child' or 'parent'. */
export function ConcernSheets({ edit, onChange }) {
  const setParent = useSetParent();
  if (!edit) {
    return null;
  }
  const { member, step } = edit;
  const closeSheet = () => onChange(null);

  if (step === 'menu') {
    return (
      <ActionSheet
        visible
        title={member.name}
        onClose={closeSheet}
        actions={[
          {
            label: 'Add a company under it',
            icon: 'subdirectory-arrow-right',
            onPress: () => onChange({ member, step: 'child' }),
          },
          {
            label: 'Move under another',
            icon: 'file-tree-outline',
            onPress: () => onChange({ member, step: 'parent' }),
          },
          member.depth > 0 && {
            label: 'Detach from the concern',
            description: 'The companies under it go with it',
            icon: 'link-variant-off',
            destructive: true,
            onPress: () => setParent(member, null),
          },
        ]}
      />
    );
  }
  const choosesChild = step === 'child';

  return (
    <RecordPicker
      visible
      entity="organizations"
      title={choosesChild ? `Add under ${member.name}` : `Parent of ${member.name}`}
      selectedId={choosesChild ? undefined : member.parentId}
      excludedIds={[member.id]}
      onSelect={(other) => (choosesChild ? setParent(other, member) : setParent(member, other))}
      onClose={closeSheet}
    />
  );
}

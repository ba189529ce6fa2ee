import {
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { useAllRecords } from '../../../sync';
import { FormTileField } from '../components/FormTileField';
import { createActivityTypeSchema } from '../schema';

const ICON_NAMES = {
  presentation: 'Presentation',
  'map-marker-outline': 'Location',
  'video-outline': 'Video',
  'silverware-fork-knife': 'Meal',
  'coffee-outline': 'Coffee',
  'glass-wine': 'Drinks',
  'handshake-outline': 'Handshake',
  'school-outline': 'Training',
  'storefront-outline': 'Stand',
  'ticket-outline': 'Event',
  'car-outline': 'Car',
  airplane: 'Flight',
  'wrench-outline': 'Service',
  headset: 'Support',
  'chat-outline': 'Chat',
  'gift-outline': 'Gift',
  'file-sign': 'Signing',
  'clipboard-check-outline': 'Inspection',
  'lightbulb-outline': 'Idea',
  'microphone-outline': 'Talk',
  'truck-outline': 'Delivery',
  'chart-line': 'Review',
  'flag-outline': 'Milestone',
  'star-outline': 'Star',
};

export function ActivityTypeEditorScreen({ route }) {
  return (
    <RecordLoader
      entity="activity-types"
      id={route.params?.id}
      title="Edit activity type"
      noun="activity type"
    >
      {(type) => <ActivityTypeForm type={type} />}
    </RecordLoader>
  );
}

function ActivityTypeForm({ type }) {
  const saveType = useSaveRecord('activity-types', type);
  const deletionProps = useDeletionProps('activity-types', type);
  const otherTypes = useAllRecords('activity-types').filter(({ id }) => id !== type?.id);
  const form = useEditorForm({
    schema: createActivityTypeSchema(otherTypes.map(({ name }) => name)),
    defaultValues: pickFormValues({ name: '', icon: 'presentation' }, type),
  });
  const selectedIcon = form.watch('icon');
  const iconOptions = Object.entries(ICON_NAMES).map(([icon, label]) => ({
    value: icon,
    label,
    icon,
    tone: icon === selectedIcon ? 'primary' : 'neutral',
  }));

  return (
    <FormScreen
      title={type ? 'Edit activity type' : 'New activity type'}
      form={form}
      onSubmit={saveType}
      {...deletionProps}
    >
      <FormTextField name="name" label="Name" icon={selectedIcon} autoFocus={!type} isLast />
      <FormTileField name="icon" label="Icon" options={iconOptions} />
    </FormScreen>
  );
}

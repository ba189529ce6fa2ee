import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { useCurrentUser } from '../../../sync';
import { RECORD_KIND_OPTIONS } from '../../../utils/recordKinds';
import { FIELDS_BY_ENTITY } from '../catalogue';
import { CriteriaBuilder } from '../components/CriteriaBuilder';
import { LiveCount } from '../components/LiveCount';
import { querySchema, toFormValues, toSelection } from '../schema';

/**
 * Route parameters: `id`, or `initialValues` with any of a query's fields and the `newId` of
 * useCreateAndSelect.
 */
export function QueryEditorScreen({ route }) {
  const { id, initialValues, newId } = route.params ?? {};

  return (
    <RecordLoader entity="queries" id={id} title="Edit query" noun="query">
      {(query) => <QueryForm query={query} initialValues={initialValues} newId={newId} />}
    </RecordLoader>
  );
}

function QueryForm({ query, initialValues, newId }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveQuery = useSaveRecord('queries', query);
  const form = useEditorForm({
    schema: querySchema,
    defaultValues: toFormValues(query ?? initialValues),
  });
  const entity = useWatch({ control: form.control, name: 'entity' });

  function keepSharedCriteria(nextEntity) {
    const drafts = form.getValues('criteria');
    form.setValue(
      'criteria',
      drafts.filter((draft) => FIELDS_BY_ENTITY[nextEntity][draft.field]),
    );
  }

  return (
    <FormScreen
      title={query ? 'Edit query' : 'New query'}
      form={form}
      footer={<LiveCount />}
      onSubmit={(values) =>
        saveQuery({
          ...values,
          ...toSelection(values),
          ...(newId && { id: newId }),
          ownerId: query?.ownerId ?? user.id,
        })
      }
      onSaved={query || newId ? undefined : ({ id }) => navigation.replace('QueryResults', { id })}
    >
      <FormTextField name="name" label="Name" placeholder="Buyers in Rotterdam" isLast />
      {query ? null : (
        <FormChipsField
          name="entity"
          label="Find"
          options={RECORD_KIND_OPTIONS}
          onValueChange={keepSharedCriteria}
        />
      )}
      <CriteriaBuilder entity={entity} />
      <FormSwitchField
        name="shared"
        label="Share with colleagues"
        description="They can use it, but not change it"
      />
    </FormScreen>
  );
}

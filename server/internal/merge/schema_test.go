package merge_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/merge"
	"entente/server/internal/testutil"
)

// selectCandidateColumns lists every id column and id list that may hold the id of a contact or an
// organization: it has a foreign key to one, or it has none and its name points to nothing else.
const selectCandidateColumns = `
	SELECT class.relname || '.' || attribute.attname
	FROM pg_attribute AS attribute JOIN pg_class AS class ON class.oid = attribute.attrelid
	WHERE class.relkind = 'r' AND class.relnamespace = 'public'::regnamespace AND NOT attribute.attisdropped
		AND (attribute.atttypid IN ('uuid'::regtype, 'uuid[]'::regtype) OR attribute.attname LIKE '%\_ids')
		AND attribute.attname !~ '^(id|tenant_id|.*_by|.*_epoch)$'
		AND attribute.attname !~ '(user|sale|campaign|document|activity|message|thread|batch|lease)_ids?$'
		AND NOT EXISTS (
			SELECT FROM pg_constraint
			WHERE contype = 'f' AND conrelid = class.oid AND attribute.attnum = ANY(conkey)
				AND confrelid NOT IN ('contacts'::regclass, 'organizations'::regclass))`

// otherColumns are handled outside the list of references, or stay as they are.
var otherColumns = []string{
	// campaign.MergeMembers
	"campaign_members.contact_id", "campaign_exclusions.contact_id",
	// record.MarkMerged
	"contacts.merged_into_id", "organizations.merged_into_id",
	// The history of the merged record stays with it.
	"record_changes.record_id",
	// These name erased records, which cannot be merged.
	"erasures.contact_ids", "erasures.record_ids",
	// No job refers to a contact or an organization.
	"jobs.ref_id",
}

func TestMergeHandlesEveryColumnThatCanReferToContactOrOrganization(t *testing.T) {
	t.Parallel()
	var columns []string
	require.NoError(t, testutil.CreateTenant(t).Server.DB.Raw(selectCandidateColumns).Scan(&columns).Error)
	require.Contains(t, columns, "activities.attendee_ids")

	handledColumns := slices.Concat(merge.ListReferenceColumns(), otherColumns)
	unhandledColumns := slices.DeleteFunc(columns, func(column string) bool { return slices.Contains(handledColumns, column) })

	assert.Empty(t, unhandledColumns, "add each to contactReferences, organizationReferences or otherColumns")
}

package organization_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestOneOfTwoConcurrentHalvesOfCycleIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	pair := []testutil.Object{
		tenant.Admin.CreateRecord("organizations", testutil.Object{"name": "Kade"}),
		tenant.Admin.CreateRecord("organizations", testutil.Object{"name": "Molen"}),
	}

	statuses := make([]int, len(pair))
	var group sync.WaitGroup
	for index, child := range pair {
		group.Go(func() {
			statuses[index] = tenant.Admin.PatchRecord("organizations", child, testutil.Object{"parentId": pair[1-index].GetID()}).Status
		})
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

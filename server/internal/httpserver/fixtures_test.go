package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"entente/server/internal/feed"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/notification"
	"entente/server/internal/principal"
	"entente/server/internal/privacy"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

// fixtures holds one record per collection, which owner creates when it is first needed.
type fixtures struct {
	*testutil.Tenant
	t *testing.T
	// owner is an admin while records are created.
	owner *testutil.Client
	// marker starts every generated text.
	marker  string
	records map[string]object
	// sequence makes unique the values that a workspace holds only once.
	sequence *int
}

func createFixtures(t *testing.T, marker string) *fixtures {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	owner := tenant.AddUser(principal.RoleAdmin, marker)
	return &fixtures{Tenant: tenant, t: t, owner: owner, marker: marker, records: map[string]object{}, sequence: new(0)}
}

// withNewRecords returns fixtures of the same tenant and owner that share no record with f.
func (f *fixtures) withNewRecords(t *testing.T) *fixtures {
	copied := *f
	copied.t, copied.owner, copied.records = t, f.owner.ForTest(t), map[string]object{}
	return &copied
}

// getID returns the id of the collection's record, or an unused id if there is no such collection.
// A field that refers to a user gets a colleague of the owner.
func (f *fixtures) getID(collection string) string {
	if collection == "users" {
		return f.Sales.GetUserID()
	}
	if found := f.getRecord(collection); found != nil {
		return found.GetID()
	}
	return uuid.NewString()
}

// getRecord returns nil if there is no such collection.
func (f *fixtures) getRecord(collection string) object {
	if f.records[collection] == nil {
		if created := f.createRecord(collection); created != nil {
			f.records[collection] = created
		}
	}
	return f.records[collection]
}

// createRecord has a case for each collection whose record is not the response of POST /collection.
func (f *fixtures) createRecord(collection string) object {
	switch collection {
	case "users", "preferences":
		return f.owner.GetRecord(collection, f.owner.GetUserID())
	case "workspaces":
		return f.owner.GetRecord(collection, f.ID.String())
	case "mail-signatures":
		f.owner.Post("/mail-signatures", object{"body": f.marker})
		return f.owner.GetRecord(collection, f.owner.GetUserID())
	case "correspondence":
		return f.perform("POST /correspondence/archive")
	case "word-templates":
		return f.perform("POST /word-templates/upload")
	case "jobs":
		return f.owner.WaitUntilDone("/jobs/" + f.perform("POST /exports").GetID())
	case "campaigns":
		created := f.perform("POST /campaigns")
		return f.owner.Post("/campaigns/"+created.GetID()+"/members", f.buildSelection()).RequireStatus(http.StatusOK).GetObject()
	case "devices":
		return f.SignIn(f.owner.User).Get("/devices").GetObject().GetObjects("items")[0]
	case "bounces":
		report := mailtest.BuildDeliveryReport(uuid.NewString()+"@a.example", f.getRecord("contacts").GetString("email"), "failed", "5.1.1")
		f.owner.Upload("/correspondence/archive", nil, "a.eml", report).RequireStatus(http.StatusCreated)
		return f.getNewestRecord(collection)
	case "notifications":
		f.Write(func(tx *record.Tx) error {
			return notification.Send(tx, notification.Notification{UserID: f.owner.User.ID, Kind: "assignment", Title: f.marker, RefType: "contacts"})
		})
		return f.getNewestRecord(collection)
	case "job-suggestions":
		f.perform("POST /linkedin/import")
		return f.getNewestRecord(collection)
	case "erasures":
		f.Write(func(tx *record.Tx) error { return record.Create(tx, &privacy.Erasure{}) })
		return f.getNewestRecord(collection)
	case "posts":
		feedID := uuid.MustParse(f.getID("feeds"))
		f.Write(func(tx *record.Tx) error {
			return record.Create(tx, &feed.Post{FeedID: feedID, Title: f.marker, PublishedAt: tx.Now})
		})
		return f.getNewestRecord(collection)
	default:
		if !hasOperation(f.t, "POST /"+collection) {
			return nil
		}
		return f.perform("POST /" + collection)
	}
}

func (f *fixtures) getNewestRecord(collection string) object {
	records := f.owner.ListRecords(collection)
	return records[len(records)-1]
}

// perform sends the valid request of an operation as the owner, and returns the response's body.
func (f *fixtures) perform(operationName string) object {
	f.t.Helper()
	response := f.buildRequest(findOperation(f.t, operationName)).send(f.owner)
	if response.Status >= http.StatusBadRequest {
		f.t.Fatalf("%s needs a case in completeRequest: %d %s", operationName, response.Status, response.Body)
	}
	return response.GetObject()
}

func (f *fixtures) getNextNumber() int {
	*f.sequence++
	return *f.sequence
}

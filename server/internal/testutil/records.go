package testutil

import (
	"maps"
	"net/http"
	"net/url"
)

// Epoch is the updatedSince of a first pull.
const Epoch = "1970-01-01T00:00:00Z"

// CreateRecord creates a record and requires a 201.
func (c *Client) CreateRecord(entity string, fields Object) Object {
	c.t.Helper()
	return c.Post("/"+entity, fields).RequireStatus(http.StatusCreated).GetObject()
}

// GetRecord reads a record and requires a 200.
func (c *Client) GetRecord(entity, id string) Object {
	c.t.Helper()
	return c.Get("/" + entity + "/" + id).RequireStatus(http.StatusOK).GetObject()
}

// PatchRecord sends fields with the updatedAt of base.
func (c *Client) PatchRecord(entity string, base, fields Object) *Response {
	c.t.Helper()
	body := Object{"updatedAt": base["updatedAt"]}
	maps.Copy(body, fields)
	return c.Patch("/"+entity+"/"+base.GetID(), body)
}

// UpdateRecord is PatchRecord that requires a 200.
func (c *Client) UpdateRecord(entity string, base, fields Object) Object {
	c.t.Helper()
	return c.PatchRecord(entity, base, fields).RequireStatus(http.StatusOK).GetObject()
}

// DeleteRecord deletes a record and requires a 204.
func (c *Client) DeleteRecord(entity, id string) {
	c.t.Helper()
	c.Delete("/" + entity + "/" + id).RequireStatus(http.StatusNoContent)
}

// RestoreRecord restores a record and requires a 200.
func (c *Client) RestoreRecord(entity, id string) Object {
	c.t.Helper()
	return c.Post("/"+entity+"/"+id+"/restore", nil).RequireStatus(http.StatusOK).GetObject()
}

// ListRecords returns every undeleted record, in the order of their last change.
func (c *Client) ListRecords(entity string) []Object {
	c.t.Helper()
	return c.ListAllPages(entity, url.Values{})
}

// PullRecords returns every record and tombstone that changed after updatedSince.
func (c *Client) PullRecords(entity, updatedSince string) []Object {
	c.t.Helper()
	return c.ListAllPages(entity, url.Values{"updatedSince": {updatedSince}})
}

// ListAllPages follows nextCursor from the first page that parameters select.
func (c *Client) ListAllPages(entity string, parameters url.Values) []Object {
	c.t.Helper()
	parameters = maps.Clone(parameters)
	var items []Object
	for {
		page := c.Get("/" + entity + "?" + parameters.Encode()).RequireStatus(http.StatusOK).GetObject()
		items = append(items, page.GetObjects("items")...)
		if page["nextCursor"] == nil {
			return items
		}
		parameters.Set("cursor", page.GetString("nextCursor"))
	}
}

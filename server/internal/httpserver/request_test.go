package httpserver_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"entente/server/internal/testutil"
)

// editedFieldNames lists, by preference, the free-text fields that a PATCH changes.
var editedFieldNames = []string{"name", "title", "notes", "description", "note", "roleTitle", "introduction"}

// request is one call of an operation.
type request struct {
	operation
	pathValues map[string]string
	query      url.Values
	// body is sent as JSON, or as the fields that precede the file of an upload.
	body     any
	fileName string
	file     []byte
	// toleratedStatus is a refusal that follows the permission check, and that the fixtures cannot avoid.
	toleratedStatus int
}

// buildRequest returns a request that succeeds for the owner. It has the required parameters and
// fields, and whatever completeRequest adds.
func (f *fixtures) buildRequest(target operation) *request {
	built := &request{operation: target, pathValues: map[string]string{}, query: url.Values{}}
	for _, reference := range target.Parameters {
		switch parameter := reference.Value; {
		case parameter.In == "path" && parameter.Name == "id":
			built.pathValues["id"] = f.getPathID(target.getCollection())
		case parameter.In == "path":
			built.pathValues[parameter.Name] = fmt.Sprint(f.buildValue(parameter.Name, parameter.Schema.Value))
		case parameter.In == "query" && parameter.Required:
			built.query.Set(parameter.Name, fmt.Sprint(f.buildValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	if schema := target.getBodySchema(); schema != nil {
		built.body = f.buildValue("", schema)
	}
	if target.isUpload() {
		built.fileName, built.file = f.marker+".txt", []byte(f.marker)
	}
	switch target.getEntityOperation() {
	case "update":
		built.setFields(object{"updatedAt": f.getRecord(target.getCollection())["updatedAt"]})
		for _, name := range editedFieldNames {
			if property := target.getBodySchema().Properties[name]; property != nil {
				built.setFields(object{name: f.buildValue(name, property.Value)})
				break
			}
		}
	case "restore":
		f.owner.DeleteRecord(target.getCollection(), built.pathValues["id"])
	}
	f.completeRequest(built)
	return built
}

func (f *fixtures) getPathID(collection string) string {
	found := f.getRecord(collection)
	if found == nil {
		f.t.Fatalf("%s needs a case in createRecord", collection)
	}
	return found.GetID()
}

func (r *request) setFields(fields object) {
	body, _ := r.body.(object)
	r.body = merge(body, fields)
}

func (r *request) withBody(body any) *request {
	copied := *r
	copied.body = body
	return &copied
}

// withParameter returns a copy with another value for a parameter of the path or the query.
func (r *request) withParameter(name, value string) *request {
	copied := *r
	copied.pathValues, copied.query = maps.Clone(r.pathValues), maps.Clone(r.query)
	if _, isInPath := r.pathValues[name]; isInPath {
		copied.pathValues[name] = value
	} else {
		copied.query.Set(name, value)
	}
	return &copied
}

func (r *request) getPath() string {
	path := r.path
	for name, value := range r.pathValues {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
	}
	return path
}

// send repeats an update whose record has been changed since the request was built.
func (r *request) send(client *testutil.Client) *testutil.Response {
	response := r.sendOnce(client)
	if fields, isObject := r.body.(object); isObject && r.method == http.MethodPatch && response.Status == http.StatusConflict {
		updatedAt := response.GetObject().GetObject("currentRecord")["updatedAt"]
		return r.withBody(merge(fields, object{"updatedAt": updatedAt})).sendOnce(client)
	}
	return response
}

func (r *request) sendOnce(client *testutil.Client) *testutil.Response {
	target := r.getPath() + "?" + r.query.Encode()
	fields, isObject := r.body.(object)
	if !r.isUpload() || !isObject {
		return client.SendJSON(r.method, target, r.body)
	}
	form := map[string]string{}
	for name, value := range fields {
		if encoded, isEncoded := value.(json.RawMessage); isEncoded {
			value = string(encoded)
		}
		form[name] = fmt.Sprint(value)
	}
	delete(form, "file")
	return client.SendForm(r.method, target, form, r.fileName, r.file)
}

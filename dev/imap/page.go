package main

import (
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	"io"
	"log"
	"mime"
	"net/http"
	"time"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// newPageHandler serves the form, and POST /messages?mailbox=&folder= for a raw message.
func newPageHandler(mailboxes *mailboxStore, imapAddress string) http.Handler {
	deliver := func(writer http.ResponseWriter, request *http.Request, content []byte) {
		if err := mailboxes.deliver(request.FormValue("mailbox"), request.FormValue("folder"), content); err != nil {
			http.Error(writer, err.Error(), http.StatusUnprocessableEntity)
			return
		}
		fmt.Fprintln(writer, "Delivered. Pull down on the app's Mail screen, or wait a minute.")
	}
	router := http.NewServeMux()
	router.HandleFunc("GET /{$}", func(writer http.ResponseWriter, _ *http.Request) {
		if err := pageTemplate.Execute(writer, map[string]string{"Address": imapAddress, "Password": mailboxes.password}); err != nil {
			log.Print(err)
		}
	})
	router.HandleFunc("POST /{$}", func(writer http.ResponseWriter, request *http.Request) {
		deliver(writer, request, buildMessage(request))
	})
	router.HandleFunc("POST /messages", func(writer http.ResponseWriter, request *http.Request) {
		content, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		deliver(writer, request, content)
	})
	return router
}

func buildMessage(request *http.Request) []byte {
	return fmt.Appendf(nil,
		"From: %s\r\nTo: %s\r\nSubject: %s\r\nDate: %s\r\nMessage-ID: <%s@stand-in.example>\r\nIn-Reply-To: %s\r\n"+
			"Content-Type: text/plain; charset=utf-8\r\n\r\n%s\r\n",
		request.FormValue("from"), request.FormValue("to"), mime.QEncoding.Encode("utf-8", request.FormValue("subject")),
		time.Now().Format(time.RFC1123Z), rand.Text(), request.FormValue("inReplyTo"), request.FormValue("text"))
}

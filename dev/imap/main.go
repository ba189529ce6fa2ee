// The IMAP stand-in of `npm run dev`: in-memory mailboxes over TLS, and a web page that delivers
// mail into them. It is built with the server's Go module and is no part of the server binary.
package main

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/emersion/go-imap/v2/imapserver"
)

func main() {
	imapAddress := flag.String("imap-address", "", "host and port of the IMAP listener")
	pageAddress := flag.String("page-address", "", "host and port of the delivery page")
	certificatePath := flag.String("certificate-path", "", "file to which the self-signed certificate is written")
	password := flag.String("password", "", "password of every mailbox")
	flag.Parse()

	certificate, err := createCertificate(*certificatePath)
	if err != nil {
		log.Fatal(err)
	}
	listener, err := tls.Listen("tcp", *imapAddress, &tls.Config{Certificates: []tls.Certificate{certificate}})
	if err != nil {
		log.Fatal(err)
	}
	mailboxes := newMailboxStore(*password)
	server := imapserver.New(&imapserver.Options{NewSession: mailboxes.newSession})
	go func() { log.Fatal(server.Serve(listener)) }()
	log.Fatal(http.ListenAndServe(*pageAddress, newPageHandler(mailboxes, *imapAddress)))
}

func createCertificate(path string) (tls.Certificate, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return tls.Certificate{}, fmt.Errorf("generate key: %w", err)
	}
	template := &x509.Certificate{
		IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)},
		NotAfter:    time.Now().AddDate(0, 6, 0),
		NotBefore:   time.Now().Add(-time.Hour),
		ExtKeyUsage: []x509.ExtKeyUsage{x509.ExtKeyUsageServerAuth},
	}
	certificate, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	if err != nil {
		return tls.Certificate{}, fmt.Errorf("create certificate: %w", err)
	}
	encoded := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate})
	return tls.Certificate{Certificate: [][]byte{certificate}, PrivateKey: key}, os.WriteFile(path, encoded, 0o600)
}

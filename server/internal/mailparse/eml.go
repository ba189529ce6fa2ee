package mailparse

import (
	"bytes"
	"errors"
	"fmt"
	"mime"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/mediatype"
)

const (
	binaryContentType = "application/octet-stream"
	maxHeaderBytes    = 256 << 10
	maxMultipartCount = 24
)

// newMIMEParser returns a parser for one message. It counts multiparts as their headers are read,
// because every level of nesting makes enmime copy the content once more.
func newMIMEParser() *enmime.Parser {
	multipartCount := 0
	parseMediaType := func(value string) (string, map[string]string, []string, error) {
		mediaType, parameters, invalidParameters, err := mediatype.Parse(value)
		if parameters["boundary"] != "" {
			if multipartCount++; multipartCount > maxMultipartCount {
				return "", nil, nil, ErrTooComplex
			}
		}
		// enmime transcodes every text part to UTF-8, but an attached file must keep its bytes.
		if strings.HasPrefix(mediaType, "text/") && parameters["name"] != "" {
			mediaType = binaryContentType
		}
		return mediaType, parameters, invalidParameters, err
	}
	return enmime.NewParser(
		enmime.MaxMIMEParts(maxPartCount),
		enmime.MaxStoredPartErrors(10),
		enmime.MultipartWOBoundaryAsSinglePart(true),
		enmime.DisableCharacterDetection(true),
		enmime.SetCustomParseMediaType(parseMediaType),
	)
}

// normalizeFile removes a byte-order mark, leading blank lines and an mbox "From " line, and
// converts the bare CR line ends of old Mac programs.
func normalizeFile(content []byte) []byte {
	if !bytes.Contains(content, []byte("\n")) {
		content = bytes.ReplaceAll(content, []byte("\r"), []byte("\r\n"))
	}
	content = bytes.TrimLeft(bytes.TrimPrefix(content, []byte("\uFEFF")), "\r\n")
	if bytes.HasPrefix(content, []byte("From ")) {
		_, content, _ = bytes.Cut(content, []byte("\n"))
	}
	return content
}

// splitHeader returns the header block and the remainder, which starts with the blank line.
func splitHeader(content []byte) (header, remainder []byte) {
	offset := 0
	for line := range bytes.Lines(content) {
		if len(bytes.TrimRight(line, "\r\n")) == 0 {
			break
		}
		offset += len(line)
	}
	return content[:offset], content[offset:]
}

func (p *parser) parseEML(content []byte, depth int) (*Message, error) {
	content = normalizeFile(content)
	header, _ := splitHeader(content)
	if len(header) > maxHeaderBytes || !hasMailHeader(header) {
		return nil, ErrNotMail
	}
	root, err := newMIMEParser().ReadParts(bytes.NewReader(removeSoftBreakPadding(content)))
	if _, isTooManyParts := errors.AsType[*enmime.TooManyPartsError](err); isTooManyParts || errors.Is(err, ErrTooComplex) {
		return nil, ErrTooComplex
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	if hasPartError(root, enmime.ErrorMissingBoundary) {
		return nil, fmt.Errorf("%w: closing MIME boundary is missing", ErrMalformed)
	}
	reader := &emlReader{parser: p, message: readHeader(root.Header), depth: depth}
	body, err := reader.readPart(root)
	if err != nil {
		return nil, err
	}
	message := reader.message
	message.Text = body.text
	if body.hasHTML {
		message.HTML = body.html
	}
	message.normalizeBodies()
	message.Report = readDeliveryReport(root, message)
	return message, nil
}

func hasMailHeader(header []byte) bool {
	for line := range bytes.Lines(header) {
		name, _, hasColon := strings.Cut(string(line), ":")
		if hasColon && slices.Contains([]string{"from", "to", "cc", "subject", "message-id"}, strings.ToLower(name)) {
			return true
		}
	}
	return false
}

func hasPartError(part *enmime.Part, name string) bool {
	return slices.ContainsFunc(part.Errors, func(err *enmime.Error) bool { return err.Name == name })
}

// partBody holds a part in both formats, so that text and HTML parts can be concatenated.
type partBody struct {
	text    string
	html    string
	hasHTML bool
}

type emlReader struct {
	parser  *parser
	message *Message
	depth   int
}

// readPart returns the body that part contributes, and appends its files to the message.
func (reader *emlReader) readPart(part *enmime.Part) (partBody, error) {
	if err := reader.parser.countPart(reader.depth); err != nil {
		return partBody{}, err
	}
	isFile := part.FileName != "" || part.Disposition == "attachment"
	switch {
	case part.FirstChild != nil:
		return reader.readMultipart(part)
	case !isFile && part.ContentType == "text/html":
		source := cleanText(string(part.Content), maxBodyBytes)
		return partBody{text: ConvertHTMLToText(source), html: source, hasHTML: true}, nil
	case !isFile && (part.ContentType == "text/plain" || part.ContentType == "" || strings.HasPrefix(part.ContentType, "multipart/")):
		text := cleanText(string(part.Content), maxBodyBytes)
		return partBody{text: text, html: ConvertTextToHTML(text)}, nil
	case part.Parent != nil && part.Parent.ContentType == "multipart/report":
		// The status and the returned message are read by readDeliveryReport.
		return partBody{}, nil
	default:
		return partBody{}, reader.readAttachment(part)
	}
}

func (reader *emlReader) readMultipart(parent *enmime.Part) (partBody, error) {
	var body partBody
	for part := parent.FirstChild; part != nil; part = part.NextSibling {
		child, err := reader.readPart(part)
		if err != nil {
			return partBody{}, err
		}
		switch {
		case strings.TrimSpace(child.text) == "" && !child.hasHTML:
		case parent.ContentType != "multipart/alternative":
			if len(body.text) > maxBodyBytes {
				continue
			}
			body.text = strings.TrimSpace(body.text + "\n\n" + child.text)
			body.html += child.html
			body.hasHTML = body.hasHTML || child.hasHTML
		case body.text == "" && !body.hasHTML:
			body = child
		case child.hasHTML:
			body.html, body.hasHTML = child.html, true
		}
	}
	return body, nil
}

func (reader *emlReader) readAttachment(part *enmime.Part) error {
	attachment := Attachment{
		Name:        cleanFileName(part.FileName),
		ContentType: binaryContentType,
		ContentID:   cleanLine(part.ContentID),
		Content:     part.Content,
	}
	if contentType, _, err := mime.ParseMediaType(part.Header.Get("Content-Type")); err == nil {
		attachment.ContentType = contentType
	} else if part.ContentType != "" {
		attachment.ContentType = cleanLine(part.ContentType)
	}
	return reader.parser.addAttachment(reader.message, attachment, reader.depth)
}

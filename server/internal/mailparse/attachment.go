package mailparse

import (
	"cmp"
	"errors"
	"path"
	"strings"
)

const maxFileNameBytes = 200

// defaultFileNames name the parts that mail programs commonly leave unnamed.
var defaultFileNames = map[string]string{
	"text/calendar": "Invitation.ics",
	"image/png":     "Image.png",
	"image/jpeg":    "Image.jpg",
	"image/gif":     "Image.gif",
}

// addAttachment appends attachment to message, parsing it first if it is itself a mail file.
func (p *parser) addAttachment(message *Message, attachment Attachment, depth int) error {
	extension := strings.ToLower(path.Ext(attachment.Name))
	if attachment.Message == nil && (attachment.ContentType == MessageContentType || extension == ".eml" || extension == ".msg") {
		innerMessage, err := p.parseFile(attachment.Content, depth+1)
		if errors.Is(err, ErrTooComplex) {
			return err
		}
		// An unreadable inner file stays an ordinary attachment: innerMessage is nil then.
		attachment.Message = innerMessage
	}
	if attachment.Message != nil {
		attachment.Name = cmp.Or(attachment.Name, cleanFileName(attachment.Message.Subject), "Message")
		attachment.ContentType = GetContentType(attachment.Content)
	}
	attachment.Name = cmp.Or(attachment.Name, defaultFileNames[attachment.ContentType], "Attachment")
	message.Attachments = append(message.Attachments, attachment)
	return nil
}

// GetContentType returns the media type of a mail file.
func GetContentType(content []byte) string {
	if IsOutlookFile(content) {
		return OutlookContentType
	}
	return MessageContentType
}

// BuildFileName returns a safe file name for the mail file content, with its extension.
func BuildFileName(title string, content []byte) string {
	extension := ".eml"
	if IsOutlookFile(content) {
		extension = ".msg"
	}
	return strings.TrimSuffix(cmp.Or(cleanFileName(title), "Message"), extension) + extension
}

// GetFileName returns Name, with the extension that an attached message needs to be opened.
func (attachment Attachment) GetFileName() string {
	if attachment.Message != nil {
		return BuildFileName(attachment.Name, attachment.Content)
	}
	return attachment.Name
}

var pathSeparatorReplacer = strings.NewReplacer("/", "-", `\`, "-")

// cleanFileName shortens name, keeping its extension, and removes path separators.
func cleanFileName(name string) string {
	name = pathSeparatorReplacer.Replace(cleanLine(name))
	if len(name) <= maxFileNameBytes {
		return name
	}
	extension := path.Ext(name)
	extension = extension[:min(len(extension), 10)]
	return strings.ToValidUTF8(name[:maxFileNameBytes-len(extension)]+extension, "")
}

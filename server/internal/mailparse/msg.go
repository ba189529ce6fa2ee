package mailparse

import (
	"cmp"
	"fmt"
	"mime"
	"path"
	"strings"
)

// MAPI property ids (MS-OXPROPS).
const (
	tagMessageClass            = 0x001A
	tagSubject                 = 0x0037
	tagSubmitTime              = 0x0039
	tagRepresentingName        = 0x0042
	tagRepresentingEmail       = 0x0065
	tagTransportHeaders        = 0x007D
	tagRecipientType           = 0x0C15
	tagSenderName              = 0x0C1A
	tagSenderEmail             = 0x0C1F
	tagDeliveryTime            = 0x0E06
	tagTextBody                = 0x1000
	tagCompressedRTF           = 0x1009
	tagHTMLBody                = 0x1013
	tagMessageID               = 0x1035
	tagReferences              = 0x1039
	tagInReplyTo               = 0x1042
	tagDisplayName             = 0x3001
	tagEmail                   = 0x3003
	tagAttachmentData          = 0x3701
	tagAttachmentShortName     = 0x3704
	tagAttachmentLongName      = 0x3707
	tagAttachmentMediaType     = 0x370E
	tagAttachmentContentID     = 0x3712
	tagSMTPAddress             = 0x39FE
	tagInternetCodePage        = 0x3FDE
	tagLocale                  = 0x3FF1
	tagMessageCodePage         = 0x3FFD
	tagSenderSMTPAddress       = 0x5D01
	tagRepresentingSMTPAddress = 0x5D02

	recipientTypeCc  = 2
	recipientTypeBcc = 3

	embeddedMessageStorage = "__substg1.0_3701000D"
)

func (p *parser) parseMSG(content []byte, depth int) (*Message, error) {
	root, err := readCompoundFile(content)
	if err != nil {
		return nil, err
	}
	// Word and Excel 97 files are compound files too.
	if _, hasProperties := root.streams[propertiesStream]; !hasProperties {
		return nil, ErrNotMail
	}
	properties := readProperties(root, rootHeaderBytes, westernCodePage)
	if class := cleanLine(properties.getString(tagMessageClass)); !isMailClass(class) {
		return nil, &ItemClassError{Class: class}
	}
	return p.readOutlookMessage(properties, depth)
}

func isMailClass(class string) bool {
	class = strings.ToLower(class)
	return class == "" || class == "ipm" || strings.HasPrefix(class, "ipm.note") ||
		strings.HasPrefix(class, "ipm.schedule.meeting") || strings.HasPrefix(class, "report.")
}

func (p *parser) readOutlookMessage(properties propertySet, depth int) (*Message, error) {
	if err := p.countPart(depth); err != nil {
		return nil, err
	}
	message := readHeader(parseHeaderBlock(properties.getString(tagTransportHeaders)))
	message.Subject = cmp.Or(cleanLine(properties.getString(tagSubject)), message.Subject)
	message.MessageID = cmp.Or(parseMessageID(properties.getString(tagMessageID)), message.MessageID)
	message.InReplyTo = cmp.Or(parseMessageID(properties.getString(tagInReplyTo)), message.InReplyTo)
	if references := parseMessageIDs(properties.getString(tagReferences)); len(references) > 0 {
		message.References = references
	}
	message.Date = cmp.Or(properties.getTime(tagSubmitTime), properties.getTime(tagDeliveryTime), message.Date)
	message.From = readSender(properties, message.From)
	class := strings.ToLower(properties.getString(tagMessageClass))
	if strings.HasPrefix(class, "ipm.note.rules.") || strings.HasPrefix(class, "report.") {
		message.IsAutoReply = true
	}
	readRecipients(properties, message)
	if err := readOutlookBody(properties, message); err != nil {
		return nil, err
	}
	for _, child := range properties.listChildren("__attach_version1.0_") {
		if err := p.readOutlookAttachment(readProperties(child, childHeaderBytes, properties.codePage), message, depth); err != nil {
			return nil, err
		}
	}
	return message, nil
}

// readSender prefers the person on whose behalf the mail was sent. normalizeEmail discards
// Exchange paths, so the address type properties need not be read.
func readSender(properties propertySet, headerSender Address) Address {
	getEmail := func(tag uint16) string { return normalizeEmail(properties.getString(tag)) }
	return Address{
		Name: cleanLine(cmp.Or(properties.getString(tagRepresentingName), properties.getString(tagSenderName), headerSender.Name)),
		Email: cmp.Or(
			getEmail(tagRepresentingSMTPAddress), getEmail(tagRepresentingEmail),
			getEmail(tagSenderSMTPAddress), getEmail(tagSenderEmail), headerSender.Email,
		),
	}
}

// readRecipients replaces the recipients of the transport headers, unless the recipient table has
// no SMTP address at all.
func readRecipients(properties propertySet, message *Message) {
	var table Message
	children := properties.listChildren("__recip_version1.0_")
	for _, child := range children[:min(len(children), maxAddressCount)] {
		recipient := readProperties(child, childHeaderBytes, properties.codePage)
		address := Address{
			Name:  strings.Trim(cleanLine(recipient.getString(tagDisplayName)), "'"),
			Email: cmp.Or(normalizeEmail(recipient.getString(tagSMTPAddress)), normalizeEmail(recipient.getString(tagEmail))),
		}
		switch recipient.getInteger(tagRecipientType) & 0x0F {
		case recipientTypeCc:
			table.Cc = append(table.Cc, address)
		case recipientTypeBcc:
			table.Bcc = append(table.Bcc, address)
		default:
			table.To = append(table.To, address)
		}
	}
	if len(ListEmails(table.ListRecipients())) > 0 {
		message.To, message.Cc, message.Bcc = table.To, table.Cc, table.Bcc
	}
}

func readOutlookBody(properties propertySet, message *Message) error {
	message.Text = properties.getString(tagTextBody)
	message.HTML = properties.getString(tagHTMLBody)
	if source := properties.getBinary(tagHTMLBody); source != nil {
		message.HTML = decodeCodePage(source, cmp.Or(properties.getInteger(tagInternetCodePage), properties.codePage))
	}
	if compressed := properties.getBinary(tagCompressedRTF); message.HTML == "" && len(compressed) > 0 {
		source, err := decompressRTF(compressed)
		if err != nil {
			return fmt.Errorf("decompress RTF body: %w", err)
		}
		content, isHTML, err := convertRTF(source)
		if err != nil {
			return fmt.Errorf("convert RTF body: %w", err)
		}
		if isHTML {
			message.HTML = content
		} else if strings.TrimSpace(message.Text) == "" {
			message.Text = content
		}
	}
	message.normalizeBodies()
	return nil
}

func (p *parser) readOutlookAttachment(properties propertySet, message *Message, depth int) error {
	if err := p.countPart(depth); err != nil {
		return err
	}
	attachment := Attachment{
		Name: cleanFileName(cmp.Or(
			properties.getString(tagAttachmentLongName), properties.getString(tagAttachmentShortName), properties.getString(tagDisplayName),
		)),
		ContentID: strings.Trim(cleanLine(properties.getString(tagAttachmentContentID)), "<>"),
		Content:   properties.getBinary(tagAttachmentData),
	}
	attachment.ContentType = binaryContentType
	declaredType := cmp.Or(properties.getString(tagAttachmentMediaType), mime.TypeByExtension(path.Ext(attachment.Name)))
	if contentType, _, err := mime.ParseMediaType(declaredType); err == nil {
		attachment.ContentType = contentType
	}
	if embedded := properties.children[embeddedMessageStorage]; embedded != nil && embedded.streams[propertiesStream] != nil {
		innerMessage, err := p.readOutlookMessage(readProperties(embedded, embeddedHeaderBytes, properties.codePage), depth+1)
		if err != nil {
			return err
		}
		attachment.Name = cleanFileName(properties.getString(tagDisplayName))
		attachment.Message = innerMessage
		if attachment.Content, err = EncodeEML(innerMessage); err != nil {
			return fmt.Errorf("%w: %w", ErrMalformed, err)
		}
	}
	// OLE objects and links to cloud files have no content.
	if attachment.Content == nil {
		return nil
	}
	return p.addAttachment(message, attachment, depth)
}

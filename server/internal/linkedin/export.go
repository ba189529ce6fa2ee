// Package linkedin imports the connections in the data export that LinkedIn gives its members.
package linkedin

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strings"

	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/socialprofile"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/textnorm"
	"entente/server/internal/ziplimit"
)

const (
	// MaxFileBytes limits the upload, and Connections.csv inside a ZIP file.
	MaxFileBytes = 25 << 20
	// MaxConnectionCount is LinkedIn's own limit.
	MaxConnectionCount = 30_000

	// maxArchiveBytes is generous because only one entry is inflated.
	maxArchiveBytes  = 2 << 30
	maxNameLength    = 100
	maxJobTextLength = 200
	maxURLLength     = 500
	maxEmailLength   = 254
)

// The headers of Connections.csv, as normalizeHeader returns them.
const (
	headerFirstName   = "firstname"
	headerLastName    = "lastname"
	headerURL         = "url"
	headerEmail       = "emailaddress"
	headerCompany     = "company"
	headerPosition    = "position"
	headerConnectedOn = "connectedon"
)

var (
	requiredHeaders  = []string{headerFirstName, headerLastName, headerCompany, headerPosition, headerConnectedOn}
	knownHeaders     = append([]string{headerURL, headerEmail}, requiredHeaders...)
	separatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")
)

// Connection is one person in an export.
type Connection = api.LinkedInConnection

// Export is the content of Connections.csv.
type Export struct {
	Connections []Connection
	// UnnamedCount is the number of rows that LinkedIn left blank for a member's privacy.
	UnnamedCount int
	// Warnings are written for the user.
	Warnings []string
}

// ReadExport reads the ZIP export or its Connections.csv. A fault of the file is a
// *spreadsheet.FileError.
func ReadExport(content []byte) (*Export, error) {
	content, err := extractConnections(content)
	if err != nil {
		return nil, err
	}
	table, err := spreadsheet.Read(content, spreadsheet.ReadOptions{
		MaxRowCount:   MaxConnectionCount,
		IsKnownHeader: func(text string) bool { return slices.Contains(knownHeaders, normalizeHeader(text)) },
	})
	if err != nil {
		return nil, err
	}
	columnIndexes := map[string]int{}
	for index, header := range table.Headers {
		columnIndexes[normalizeHeader(header)] = index
	}
	for _, header := range requiredHeaders {
		if _, exists := columnIndexes[header]; !exists {
			return nil, &spreadsheet.FileError{Message: "This isn't LinkedIn's list of connections. It needs the columns First Name, Last Name, Company, Position and Connected On."}
		}
	}
	return readRows(table, columnIndexes), nil
}

func normalizeHeader(text string) string {
	return separatorRemover.Replace(textnorm.Fold(text))
}

// extractConnections returns Connections.csv from a ZIP export, and any other content as it is.
func extractConnections(content []byte) ([]byte, error) {
	if !ziplimit.HasSignature(content) {
		return content, nil
	}
	tooLargeError := &spreadsheet.FileError{Message: "This ZIP file holds too much. Unpack it and choose Connections.csv."}
	damagedError := &spreadsheet.FileError{Message: "This ZIP file is damaged. Download it from LinkedIn again."}
	archive, err := ziplimit.Open(content, maxArchiveBytes)
	if errors.Is(err, ziplimit.ErrTooLarge) {
		return nil, tooLargeError
	}
	if err != nil {
		return nil, damagedError
	}
	for _, entry := range archive.File {
		if entry.Name == "[Content_Types].xml" {
			// A workbook is a ZIP file too.
			return content, nil
		}
		if !strings.EqualFold(path.Base(entry.Name), "Connections.csv") {
			continue
		}
		if entry.UncompressedSize64 > MaxFileBytes {
			return nil, tooLargeError
		}
		reader, err := entry.Open()
		if err != nil {
			return nil, damagedError
		}
		extracted, err := io.ReadAll(reader)
		if errors.Join(err, reader.Close()) != nil {
			return nil, damagedError
		}
		return extracted, nil
	}
	return nil, &spreadsheet.FileError{Message: "This ZIP file has no Connections.csv. Ask LinkedIn for an archive that includes your connections."}
}

func readRows(table *spreadsheet.Table, columnIndexes map[string]int) *Export {
	export := &Export{Warnings: []string{}}
	dateIndex := columnIndexes[headerConnectedOn]
	dateOrder, ambiguousDate := table.DetectDateOrder(dateIndex)
	if ambiguousDate != "" {
		export.Warnings = append(export.Warnings, fmt.Sprintf(
			"A date such as %s can be read in two ways, so the dates are left out. LinkedIn's own file has clear dates.", ambiguousDate))
	}
	seenKeys := map[string]bool{}
	unreadableDate := ""
	for _, row := range table.Rows {
		getCell := func(header string) string {
			if index, exists := columnIndexes[header]; exists {
				return row.Cell(index)
			}
			return ""
		}
		connection := normalizeConnection(Connection{
			FirstName: getCell(headerFirstName), LastName: getCell(headerLastName), ProfileURL: getCell(headerURL),
			Email: getCell(headerEmail), Company: getCell(headerCompany), Position: getCell(headerPosition),
		})
		if connection.LastName == "" {
			export.UnnamedCount++
			continue
		}
		date, err := table.ParseDate(row, dateIndex, dateOrder)
		if err != nil {
			unreadableDate = cmp.Or(unreadableDate, fmt.Sprintf("“%s” in row %d", row.Cell(dateIndex), row.Number))
		} else if !date.IsZero() && ambiguousDate == "" {
			connection.ConnectedOn = new(database.NewDate(date))
		}
		if key := getIdentityKey(connection); !seenKeys[key] {
			seenKeys[key] = true
			export.Connections = append(export.Connections, connection)
		}
	}
	if unreadableDate != "" {
		export.Warnings = append(export.Warnings, "Dates that can't be read, such as "+unreadableDate+", are left out.")
	}
	return export
}

// getIdentityKey is equal for two rows that describe one person.
func getIdentityKey(connection Connection) string {
	return cmp.Or(connection.ProfileURL, connection.Email,
		textnorm.Fold(connection.FirstName+" "+connection.LastName+"|"+connection.Company))
}

// normalizeConnection empties an invalid address, and makes a person's only name the last name.
func normalizeConnection(connection Connection) Connection {
	connection.FirstName = textnorm.Truncate(cleanName(connection.FirstName), maxNameLength)
	connection.LastName = textnorm.Truncate(cleanName(connection.LastName), maxNameLength)
	if connection.LastName == "" {
		connection.FirstName, connection.LastName = "", connection.FirstName
	}
	connection.Company = textnorm.Truncate(textnorm.CollapseSpace(connection.Company), maxJobTextLength)
	if buildCompanyKey(connection.Company) == "" {
		// Members without an employer write "-" or ".".
		connection.Company = ""
	}
	connection.Position = textnorm.Truncate(textnorm.CollapseSpace(connection.Position), maxJobTextLength)

	link, _ := socialprofile.Parse(connection.ProfileURL)
	connection.ProfileURL = ""
	if link.Network == socialprofile.LinkedIn && link.IsPersonal() && len(link.URL) <= maxURLLength {
		connection.ProfileURL = link.URL
	}
	connection.Email = textnorm.NormalizeEmail(connection.Email)
	if !textnorm.IsValidEmail(connection.Email) || len(connection.Email) > maxEmailLength {
		connection.Email = ""
	}
	return connection
}

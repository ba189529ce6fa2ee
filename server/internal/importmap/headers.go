package importmap

// headersByField lists the column names that Outlook (English, Dutch, German), Google, HubSpot,
// LinkedIn, Pipedrive and Salesforce write, and plain ones, best first. Names are compared without
// case, accents, spaces and punctuation. The key and the label of a field always match.
var headersByField = map[string][]string{
	"firstName":  {"Given Name", "Forename", "Voornaam", "Vorname", "Prénom", "Person - First name", "First"},
	"middleName": {"Additional Name", "Tussenvoegsel", "Middelste naam", "Weitere Vornamen"},
	"lastName":   {"Family Name", "Surname", "Achternaam", "Nachname", "Familienname", "Nom", "Person - Last name", "Last"},
	"fullName":   {"Person - Name", "Contact Name", "Display Name", "Volledige naam", "Name", "Naam", "Contact", "Contactpersoon", "Ansprechpartner"},
	"salutation": {"Name Prefix", "Prefix", "Aanhef", "Anrede", "Title", "Titel"},
	"email": {
		"E-mail Address", "E-mailadres", "E-Mail-Adresse", "E-mail 1 - Value", "Person - Email - Work", "Person - Email",
		"Work Email", "Business Email", "Primary Email", "Company Email", "Mail",
	},
	"otherEmails": {
		"E-mail 2 Address", "E-mail 3 Address", "E-mailadres 2", "E-mailadres 3", "E-Mail 2: Adresse", "E-Mail 3: Adresse",
		"E-mail 2 - Value", "E-mail 3 - Value", "E-mail 4 - Value", "Person - Email - Home", "Person - Email - Other",
		"Additional email addresses", "Secondary Email", "Email 2", "Email 3",
	},
	"phone": {
		"Business Phone", "Telefoon op werk", "Telefon geschäftlich", "Phone 1 - Value", "Phone 2 - Value", "Phone 3 - Value",
		"Person - Phone - Work", "Person - Phone", "Phone Number", "Work Phone", "Telephone", "Tel", "Telefoon", "Telefoonnummer",
		"Telefon", "Telefonnummer", "Primary Phone", "Hoofdtelefoon", "Haupttelefon", "Home Phone", "Telefoon thuis",
		"Telefon privat", "Person - Phone - Home", "Person - Phone - Other", "Company Main Phone", "Organization - Phone",
	},
	"mobilePhone": {"Mobile", "Mobile Phone Number", "Cell Phone", "Cell", "Mobiele telefoon", "Mobiel", "Mobiltelefon", "Mobil", "Handy", "Person - Phone - Mobile"},
	"organization": {
		"Company", "Company Name", "Organisation", "Organization Name", "Organization 1 - Name", "Account Name", "Associated Company",
		"Person - Organization", "Deal - Organization", "Bedrijf", "Bedrijfsnaam", "Organisatie", "Firma", "Unternehmen",
		"Employer", "Customer", "Client", "Klant", "Kunde", "Account",
	},
	"roleTitle": {"Job Title", "Position", "Organization Title", "Organization 1 - Title", "Person - Job title", "Functie", "Funktion", "Function", "Title"},
	"startDate": {"Since", "Startdatum", "In dienst", "Eintrittsdatum"},
	"endDate":   {"Until", "Einddatum", "Uit dienst", "Enddatum", "Austrittsdatum"},

	"address": {
		"Business Street", "Business Street 2", "Business Street 3", "Werkadres, straat", "Werkadres 2, straat", "Werkadres 3, straat",
		"Straße geschäftlich", "Straße geschäftlich 2", "Straße geschäftlich 3", "Address 1 - Street", "Address 1 - Extended Address",
		"Mailing Street", "Billing Street", "Street Address", "Street Address 2", "Address 1", "Address 2", "Address Line 1",
		"Address Line 2", "Adres", "Adresse", "Straat", "Straße", "Organization - Address",
	},
	"postcode": {
		"Business Postal Code", "Werkadres, postcode", "Postleitzahl geschäftlich", "Address 1 - Postal Code", "Mailing Zip/Postal Code",
		"Billing Zip/Postal Code", "Mailing Postal Code", "Billing Postal Code", "Postal Code", "Zip", "Zip Code", "Postleitzahl", "PLZ",
		"Organization - ZIP/Postal code of Address",
	},
	"city": {
		"Business City", "Werkadres, plaats", "Ort geschäftlich", "Address 1 - City", "Mailing City", "Billing City", "Town", "Plaats",
		"Woonplaats", "Stad", "Stadt", "Ort", "Organization - City/town/village/locality of Address",
	},
	"region": {
		"Business State", "Werkadres, provincie", "Region geschäftlich", "Address 1 - Region", "Mailing State/Province",
		"Billing State/Province", "Mailing State", "Billing State", "State/Region", "State", "Province", "Provincie", "Bundesland",
	},
	"country": {
		"Business Country/Region", "Land/regio (werk)", "Land/Region geschäftlich", "Business Country", "Address 1 - Country",
		"Mailing Country", "Billing Country", "Country/Region", "Country Code", "Land", "Organization - Country of Address",
	},
	"homeAddress":  {"Home Street 2", "Huisadres, straat", "Huisadres, straat 2", "Straße privat", "Straße privat 2"},
	"homePostcode": {"Home Postal Code", "Huisadres, postcode", "Postleitzahl privat"},
	"homeCity":     {"Huisadres, plaats", "Ort privat"},
	"homeRegion":   {"Home State", "Huisadres, provincie", "Bundesland/Kanton privat"},
	"homeCountry":  {"Home Country/Region", "Land/regio (thuis)", "Land/Region privat"},

	"optOut": {"Email Opt Out", "Has Opted Out Of Email", "Unsubscribed from all email", "Unsubscribed", "Do Not Email", "Afgemeld", "Abgemeldet"},
	"socialUrls": {
		"LinkedIn", "LinkedIn URL", "LinkedIn Profile", "LinkedIn Company Page", "Twitter", "Facebook", "Facebook Company Page",
		"Instagram", "Mastodon", "Bluesky", "URL", "Web Page", "Webpagina", "Webseite", "Website 1 - Value", "Website 2 - Value",
	},
	"labels": {"Label", "Tags", "Categories", "Categorieën", "Kategorien", "Group Membership", "Person - Labels", "Organization - Labels"},
	"notes":  {"Note", "Description", "Comments", "Notities", "Opmerkingen", "Notizen", "Bemerkungen"},
	"owner": {
		"Contact owner", "Company owner", "Deal owner", "Account Owner", "Opportunity Owner", "Person - Owner", "Organization - Owner",
		"Account manager", "Eigenaar", "Besitzer",
	},

	"name": {
		"Company Name", "Organization Name", "Account Name", "Company", "Organization", "Organisation", "Bedrijfsnaam", "Bedrijf",
		"Organisatie", "Firmenname", "Firma", "Unternehmen", "Naam",
	},
	"parent":  {"Parent Organization", "Parent Company", "Parent Account", "Moederbedrijf", "Muttergesellschaft"},
	"regNo":   {"Company Number", "Chamber of Commerce", "KvK", "KvK-nummer", "Handelsregisternummer", "Registernummer"},
	"website": {"Website URL", "Company Domain Name", "Organization - Website", "Web Page", "Webpagina", "Webseite", "Homepage", "Domain", "URL"},

	"title":         {"Deal Name", "Deal - Title", "Opportunity Name", "Opportunity", "Deal", "Sale", "Titel", "Name", "Naam", "Omschrijving", "Bezeichnung"},
	"contactEmail":  {"Email", "E-mail Address", "Person - Email - Work", "Person - Email", "E-mailadres", "E-Mail-Adresse"},
	"amount":        {"Deal - Value", "Value", "Bedrag", "Waarde", "Betrag", "Wert"},
	"currency":      {"Deal - Currency of Value", "Deal - Currency", "Amount Currency", "Opportunity Currency", "Valuta", "Währung"},
	"stage":         {"Deal Stage", "Stage Name", "Deal - Status", "Status", "Fase", "Phase"},
	"probability":   {"Deal probability", "Kans", "Wahrscheinlichkeit"},
	"expectedClose": {"Close Date", "Expected close date", "Deal - Expected close date", "Sluitingsdatum", "Abschlussdatum"},
	"followUpDate":  {"Follow-up", "Next Activity Date", "Deal - Next activity date", "Opvolgdatum", "Wiedervorlage"},
	"closedAt":      {"Deal - Deal closed on", "Closed Date"},
	"lostReason":    {"Closed Lost Reason", "Deal - Lost reason", "Loss Reason"},
}

function defineCity(country, postcode, phonePrefix, streets) {
  return { country, postcode, phonePrefix, streets };
}

/** Real cities, with a postcode, a dialling prefix and streets from their centres. */
export const CITIES = {
  Amsterdam: defineCity('NL', '1017 CE', '+31 20', [
    'Herengracht',
    'Keizersgracht',
    'Vijzelstraat',
  ]),
  Rotterdam: defineCity('NL', '3011 TA', '+31 10', ['Boompjes', 'Blaak', 'Wijnhaven']),
  Utrecht: defineCity('NL', '3511 AB', '+31 30', ['Oudegracht', 'Catharijnesingel']),
  Eindhoven: defineCity('NL', '5611 AZ', '+31 40', ['Vestdijk', 'Emmasingel']),
  Delft: defineCity('NL', '2611 HT', '+31 15', ['Oude Delft', 'Phoenixstraat']),
  Groningen: defineCity('NL', '9711 LM', '+31 50', ['Herestraat', 'Zuiderdiep']),
  Leiden: defineCity('NL', '2311 EZ', '+31 71', ['Rapenburg', 'Breestraat']),
  Zwolle: defineCity('NL', '8011 CW', '+31 38', ['Stationsweg', 'Melkmarkt']),
  Breda: defineCity('NL', '4811 XL', '+31 76', ['Markendaalseweg', 'Nieuwe Prinsenkade']),
  Haarlem: defineCity('NL', '2011 CL', '+31 23', ['Spaarne', 'Jansweg']),
  Antwerpen: defineCity('BE', '2000', '+32 3', ['Meir', 'Rijnkaai']),
  Gent: defineCity('BE', '9000', '+32 9', ['Kouter', 'Veldstraat']),
  Hamburg: defineCity('DE', '20457', '+49 40', ['Am Sandtorkai', 'Steinhöft']),
  Bremen: defineCity('DE', '28195', '+49 421', ['Schlachte', 'Martinistraße']),
  Köln: defineCity('DE', '50667', '+49 221', ['Hohe Straße', 'Komödienstraße']),
  Berlin: defineCity('DE', '10117', '+49 30', ['Friedrichstraße', 'Jägerstraße']),
  Lille: defineCity('FR', '59000', '+33 3 20', ['Rue Nationale', 'Rue de Béthune']),
  Lyon: defineCity('FR', '69002', '+33 4 72', ['Rue de la République', 'Quai Rambaud']),
  Barcelona: defineCity('ES', '08007', '+34 93', ['Rambla de Catalunya', 'Carrer de Balmes']),
  Porto: defineCity('PT', '4000-322', '+351 22', ['Rua de Santa Catarina', 'Rua do Almada']),
  London: defineCity('GB', 'EC2A 4NE', '+44 20', ['Paul Street', 'Leonard Street']),
  Oslo: defineCity('NO', '0150', '+47 2', ['Langkaia', 'Skippergata']),
  Göteborg: defineCity('SE', '411 04', '+46 31', ['Lilla Bommen', 'Nordstadstorget']),
  Gdańsk: defineCity('PL', '80-831', '+48 58', ['Długa', 'Ogarna']),
};

package geocode

import (
	"bufio"
	"bytes"
	"cmp"
	"compress/gzip"
	_ "embed"
	"fmt"
	"hash/maphash"
	"slices"
	"strconv"
	"strings"
	"sync"

	"entente/server/internal/geocode/placename"
)

// compressedGazetteer is written by the generator command, which describes its lines.
//
//go:embed gazetteer.tsv.gz
var compressedGazetteer []byte

// Coordinates are stored in thousandths of a degree, about 100 metres.
const unitsPerDegree = 1000

type town struct {
	lat, lng       int32
	country, state [2]byte
}

func (t town) getPoint() Point {
	return Point{Lat: float64(t.lat) / unitsPerDegree, Lng: float64(t.lng) / unitsPerDegree}
}

// nameEntry holds the hash of a name in its upper bits and a town's index in the lower ones. The
// index of all names then takes under 4 MB.
type nameEntry uint64

// townIndexMask leaves room for 262,144 towns.
const townIndexMask = 1<<18 - 1

type gazetteer struct {
	// towns are ordered by descending population.
	towns []town
	// names are sorted, so the towns of one name are adjacent and in the order of towns.
	names    []nameEntry
	hashSeed maphash.Seed
	zipCodes map[string]Point
	states   map[string][2]byte
}

// loadGazetteer panics on a malformed file, because the file is part of the binary.
var loadGazetteer = sync.OnceValue(func() *gazetteer {
	data, err := parseGazetteer(compressedGazetteer)
	if err != nil {
		panic(fmt.Sprintf("parse embedded gazetteer: %v", err))
	}
	return data
})

// Preload builds the index, which the first call of Locate would otherwise do.
func Preload() {
	loadGazetteer()
}

func parseGazetteer(compressed []byte) (*gazetteer, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	data := &gazetteer{hashSeed: maphash.MakeSeed(), zipCodes: map[string]Point{}, states: map[string][2]byte{}}
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		if err := data.addLine(strings.Split(scanner.Text(), "\t")); err != nil {
			return nil, fmt.Errorf("line %q: %w", scanner.Text(), err)
		}
	}
	if len(data.towns) > townIndexMask {
		return nil, fmt.Errorf("%d towns exceed townIndexMask", len(data.towns))
	}
	slices.Sort(data.names)
	// The copies have no spare capacity.
	data.names, data.towns = slices.Clone(data.names), slices.Clone(data.towns)
	return data, scanner.Err()
}

func (g *gazetteer) addLine(columns []string) error {
	kind, code := columns[0], columns[1]
	if kind == "state" {
		g.states[strings.ToLower(code)] = [2]byte([]byte(code))
		g.states[columns[2]] = [2]byte([]byte(code))
		return nil
	}
	lat, latErr := strconv.ParseInt(columns[2], 10, 32)
	lng, lngErr := strconv.ParseInt(columns[3], 10, 32)
	if err := cmp.Or(latErr, lngErr); err != nil {
		return err
	}
	place := town{lat: int32(lat), lng: int32(lng)}
	if kind == "zip" {
		g.zipCodes[strings.Clone(code)] = place.getPoint()
		return nil
	}
	copy(place.country[:], code)
	copy(place.state[:], code[2:])
	for _, name := range columns[4:] {
		g.names = append(g.names, g.hashName(name)|nameEntry(len(g.towns)))
	}
	g.towns = append(g.towns, place)
	return nil
}

func (g *gazetteer) hashName(name string) nameEntry {
	return nameEntry(maphash.String(g.hashSeed, name) &^ townIndexMask)
}

// findTowns returns the towns called name, most populous first.
func (g *gazetteer) findTowns(name string) []town {
	hash := g.hashName(placename.Normalize(name))
	index, _ := slices.BinarySearch(g.names, hash)
	var towns []town
	for ; index < len(g.names) && g.names[index]&^townIndexMask == hash; index++ {
		towns = append(towns, g.towns[g.names[index]&townIndexMask])
	}
	return towns
}

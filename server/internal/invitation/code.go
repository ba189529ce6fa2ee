package invitation

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
)

const (
	codeGroupCount  = 4
	codeGroupLength = 4
)

// codeNormalizer undoes what typing does to a code. Base32 has O and I, and neither 0 nor 1.
var codeNormalizer = strings.NewReplacer("-", "", " ", "", "0", "O", "1", "I")

// generateCode returns 80 random bits as groups of base32, short enough to type and too many to guess.
func generateCode() string {
	text := rand.Text()
	groups := make([]string, codeGroupCount)
	for index := range groups {
		groups[index] = text[index*codeGroupLength : (index+1)*codeGroupLength]
	}
	return strings.Join(groups, "-")
}

func hashCode(code string) []byte {
	hash := sha256.Sum256([]byte(codeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(code)))))
	return hash[:]
}

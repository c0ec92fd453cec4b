package reward

import (
	"crypto/rand"
	"regexp"
	"strings"
)

const claimCodeGroupLength = 4

var (
	nonAlphanumeric = regexp.MustCompile(`[^A-Z0-9]`)
	// rand.Text has no 0, 1 or 8. These letters would be misread as digits.
	ambiguousLetters = regexp.MustCompile(`[BILOSZ]`)
)

// generateClaimCode returns a random code such as "K7QM-42XD".
func generateClaimCode() string {
	var characters string
	for len(characters) < 2*claimCodeGroupLength {
		characters = ambiguousLetters.ReplaceAllString(rand.Text(), "")
	}
	return normalizeClaimCode(characters[:2*claimCodeGroupLength])
}

// normalizeClaimCode converts a typed code, or its prefix, to the stored form. The result has no LIKE wildcard.
func normalizeClaimCode(text string) string {
	code := nonAlphanumeric.ReplaceAllString(strings.ToUpper(text), "")
	if len(code) <= claimCodeGroupLength {
		return code
	}
	return code[:claimCodeGroupLength] + "-" + code[claimCodeGroupLength:]
}

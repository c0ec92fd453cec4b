// Package samples holds an example file for each kind of `redcrest import`.
package samples

import _ "embed"

// History is history.csv, which the sample season imports.
//
//go:embed history.csv
var History string

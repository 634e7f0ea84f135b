package main

import "runtime/debug"

// defaultMemoryLimitBytes keeps the process under 1 GB while it decodes the largest photos. The limit is soft.
const defaultMemoryLimitBytes = 850 << 20

// applyDefaultMemoryLimit keeps a GOMEMLIMIT that the operator has set, which the runtime has already applied.
func applyDefaultMemoryLimit(environment map[string]string) {
	if environment["GOMEMLIMIT"] == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}

version: "2"
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, misspell, nilerr, revive, testifylint, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        no-dev-code-in-production:
          files: ["**/backend/internal/**", "**/backend/cmd/**", "!$test"]
          deny: [{ pkg: isara/backend/dev, desc: production code must not import dev/ }]
    revive:
      rules:
        - name: context-as-argument
        - name: error-return
        - name: error-strings
        - name: indent-error-flow
        - name: unused-parameter
        - name: var-naming
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [isara/backend]

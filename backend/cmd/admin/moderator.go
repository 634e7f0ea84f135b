package main

var moderatorCommands = map[string]command{}

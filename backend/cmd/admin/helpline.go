package main

var helplineCommands = map[string]command{}

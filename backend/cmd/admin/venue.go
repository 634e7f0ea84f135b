package main

var venueCommands = map[string]command{}

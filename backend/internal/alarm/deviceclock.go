package alarm

import "time"

// maxDeviceTimeAge bounds the age of a device time.
const maxDeviceTimeAge = 30 * 24 * time.Hour

// deviceClock converts the times of one request to the server's clock. It never fails.
type deviceClock struct {
	now time.Time
	// sentAt is the device's reading at now.
	sentAt time.Time
	// isCalibrated is false when the request has no sentAt, so a wrong clock cannot be told from an old event.
	isCalibrated bool
}

func newDeviceClock(now time.Time, sentAt *string) deviceClock {
	if parsed, ok := parseTime(sentAt); ok {
		return deviceClock{now: now, sentAt: parsed, isCalibrated: true}
	}
	return deviceClock{now: now, sentAt: now}
}

// correctTime never returns a future time, and returns fallback for a missing or implausible one.
func (c deviceClock) correctTime(deviceTime *string, fallback time.Time) time.Time {
	parsed, ok := parseTime(deviceTime)
	age := c.sentAt.Sub(parsed)
	if !ok || (age > maxDeviceTimeAge && !c.isCalibrated) {
		return fallback
	}
	return c.now.Add(-min(max(age, 0), maxDeviceTimeAge))
}

func parseTime(value *string) (time.Time, bool) {
	if value == nil {
		return time.Time{}, false
	}
	parsed, err := time.Parse(time.RFC3339, *value)
	return parsed, err == nil
}

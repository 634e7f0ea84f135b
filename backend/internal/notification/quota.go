package notification

import (
	"context"
	"time"

	"isara/backend/internal/apperror"
	"isara/backend/internal/database"
	"isara/backend/internal/ratelimit"
)

const quotaWindow = 24 * time.Hour

var (
	senderQuota      = ratelimit.Limit{Name: "smsPerSender", MaxCount: 60, Window: quotaWindow}
	destinationQuota = ratelimit.Limit{Name: "smsPerDestination", MaxCount: 20, Window: quotaWindow}

	alarmSenderQuota      = ratelimit.Limit{Name: "alarmSMSPerSender", MaxCount: 150, Window: quotaWindow}
	alarmDestinationQuota = ratelimit.Limit{Name: "alarmSMSPerDestination", MaxCount: 30, Window: quotaWindow}
)

// consumeSMSQuota counts a destination per sender. A shared counter would let one member
// silence another's messages by exhausting the quota of her friend's number.
func (o *Outbox) consumeSMSQuota(ctx context.Context, tx *database.Tx, sms SMS) (isWithinQuota bool, err error) {
	senderLimit, destinationLimit := senderQuota, destinationQuota
	if sms.IsRealAlarm {
		senderLimit, destinationLimit = alarmSenderQuota, alarmDestinationQuota
	}
	sender := sms.SenderID.String()
	err = o.options.Limiter.ConsumeInTransaction(ctx, tx, senderLimit, sender)
	if err == nil {
		err = o.options.Limiter.ConsumeInTransaction(ctx, tx, destinationLimit, sender+sms.Phone)
	}
	if apperror.HasKind(err, apperror.RateLimited) {
		return false, nil
	}
	return err == nil, err
}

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

// consumeSMSQuota counts an alarm's destination per sender. A shared counter would let one
// member silence another's alarm by exhausting the quota of her friend's number.
func (o *Outbox) consumeSMSQuota(ctx context.Context, tx *database.Tx, sms SMS) (isWithinQuota bool, err error) {
	if sms.IsQuotaExempt {
		return true, nil
	}
	sender := sms.SenderID.String()
	senderLimit, destinationLimit, destination := senderQuota, destinationQuota, sms.Phone
	if sms.IsRealAlarm {
		senderLimit, destinationLimit, destination = alarmSenderQuota, alarmDestinationQuota, sender+sms.Phone
	}
	err = o.options.Limiter.ConsumeInTransaction(ctx, tx, senderLimit, sender)
	if err == nil {
		err = o.options.Limiter.ConsumeInTransaction(ctx, tx, destinationLimit, destination)
	}
	if apperror.HasKind(err, apperror.RateLimited) {
		return false, nil
	}
	return err == nil, err
}

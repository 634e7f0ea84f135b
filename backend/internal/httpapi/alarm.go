package httpapi

import (
	"context"

	"isara/backend/internal/alarm"
	"isara/backend/internal/friend"
)

// AlarmHandlers serves alarms and trusted friends.
type AlarmHandlers struct {
	Alarms  *alarm.Service
	Friends *friend.Service
}

func (h AlarmHandlers) ListOpenAlarms(ctx context.Context, _ ListOpenAlarmsRequestObject) (ListOpenAlarmsResponseObject, error) {
	alarms, err := h.Alarms.ListOpenAlarms(ctx, getCaller(ctx))
	return ListOpenAlarms200JSONResponse(alarms), err
}

func (h AlarmHandlers) CreateAlarm(ctx context.Context, request CreateAlarmRequestObject) (CreateAlarmResponseObject, error) {
	created, err := h.Alarms.CreateAlarm(ctx, getCaller(ctx), *request.Body)
	return CreateAlarm201JSONResponse(created), err
}

func (h AlarmHandlers) GetAlarm(ctx context.Context, request GetAlarmRequestObject) (GetAlarmResponseObject, error) {
	found, err := h.Alarms.GetAlarm(ctx, getCaller(ctx), request.ID)
	return GetAlarm200JSONResponse(found), err
}

func (h AlarmHandlers) UpdateAlarmLocation(ctx context.Context, request UpdateAlarmLocationRequestObject) (UpdateAlarmLocationResponseObject, error) {
	return UpdateAlarmLocation204Response{}, h.Alarms.UpdateLocation(ctx, getCaller(ctx), request.ID, *request.Body)
}

func (h AlarmHandlers) EndAlarm(ctx context.Context, request EndAlarmRequestObject) (EndAlarmResponseObject, error) {
	return EndAlarm204Response{}, h.Alarms.EndAlarm(ctx, getCaller(ctx), request.ID)
}

func (h AlarmHandlers) WithdrawAlarm(ctx context.Context, request WithdrawAlarmRequestObject) (WithdrawAlarmResponseObject, error) {
	return WithdrawAlarm204Response{}, h.Alarms.WithdrawRequest(ctx, getCaller(ctx), request.ID)
}

func (h AlarmHandlers) GetAlert(ctx context.Context, request GetAlertRequestObject) (GetAlertResponseObject, error) {
	alert, err := h.Alarms.GetMemberAlert(ctx, getCaller(ctx), request.ID)
	return GetAlert200JSONResponse(alert), err
}

func (h AlarmHandlers) AcknowledgeAlert(ctx context.Context, request AcknowledgeAlertRequestObject) (AcknowledgeAlertResponseObject, error) {
	return AcknowledgeAlert204Response{}, h.Alarms.AcknowledgeMemberAlert(ctx, getCaller(ctx), request.ID)
}

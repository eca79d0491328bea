import { ROOM_SOCKET_PATH } from '@telemed/contract/room'
import type { Feature } from '#core/feature'
import { admitGuest } from './admit-guest'
import { listMessages, sendMessage } from './call-messages'
import { cancelByCode, enter, leave, lookUp } from './guest-entry'
import { guestContent, guestMessages, guestPreview, guestSend, guestUpload } from './guest-exchange'
import { reportIncident } from './report-incident'
import { serveRoomSocket } from './room/socket'
import { roomsSweep } from './room/sweep'
import { tidySweep } from './room/tidy-sweep'
import { guestTicket, professionalTicket } from './tickets'

export const callsFeature: Feature = {
  routes: [
    professionalTicket,
    admitGuest,
    listMessages,
    sendMessage,
    reportIncident,
    lookUp,
    cancelByCode,
    enter,
    guestTicket,
    leave,
    guestMessages,
    guestSend,
    guestUpload,
    guestContent,
    guestPreview,
  ],
  sockets: { [ROOM_SOCKET_PATH]: serveRoomSocket },
  sweeps: [roomsSweep, tidySweep],
}

import {pattern, terms} from './terms.js';

/** Words for confirming that advertising likes too. */
export const LOOSE = terms(`
  unlock, reset, recover, recovery, forgot*, freischalten, vergessen, oublié, recupera, recuperar
  olvidaste, olvidado, esqueceu, dimenticat*, vergeten, zapomnia*, glömt, glemt, забыли
`);

/** Tells that the thing has happened already. */
export const DONE = terms(`
  success*, changed, been reset, was reset, updated, completed, confirmed, verified, activated
  enabled, for confirming, for verifying, for activating, detected, new sign in, new log in
  signed in, logged in, is complete, verification complete, registration complete, reset complete
  erfolgreich, geändert, zurückgesetzt, bestätigt, aktiviert, abgeschlossen, erkannt, neue anmeldung
  succès, été modifié*, été réinitialisé, été confirmé*, été activé*, été validé*, réussi*
  est activé*, est confirmé*, est validé*, avoir confirmé, avoir validé, avoir activé
  nouvelle connexion, cambiad*, restablecid*, actualizad*, confirmad*, verificad*, activad*, éxito
  exitos*, por confirmar, por verificar, por activar, nuevo inicio, sucesso, alterad*, modificata
  gewijzigd, успешно, изменен, 成功, されました, しました
`);

export const IF = terms(
  'if, falls, wenn, sollte*, si, sinon, se, caso, als, jeśli, если, 如果, 如非, 場合',
);

export const NOT = terms(`
  not, *n't, nicht, pas, sinon, no, non, não, niet, nie, не, 非, 不, ない
`);

/** Links that serve something else, whichever words they share. */
export const OTHER_TOPIC = terms(`
  questions, fragen, dudas, preguntas, viewing, display*, dargestellt, angezeigt, affiche*
  visualiz*, with us, in touch, privacy, terms, legal, policy, help, support, faq, contact
  preferences, settings, manage, blog, the reply, comment*, thread, topic, how to, why, tips, guide
  docs, read more, learn, how it works, browser version, view online, activity, app store
  google play, download, track your, datenschutz*, impressum, agb, hilfe, kontakt, einstellungen
  mehr erfahren, confidentialité, cgu, conditions, mentions, aide, paramètres, en savoir plus
  privacidad*, términos, termos, condiciones, ayuda, soporte, preferencias, más información, ajuda
  aiuto, pomoc, помощь, 隐私, 帮助, ヘルプ, 規約, 도움말
`);

const PLACE = terms('the app, our app, in browser, your browser, im browser');

export const ASIDE = pattern`${OTHER_TOPIC}|${PLACE}`;

export const REFUSE = terms(`
  unsub*, opt out, not me, not you, *n't you, *n't me, didn't request, did not request, didn't make
  did not make, didn't do, did not do, didn't change, did not change, *n't recogni*, not recogni*
  secure your, secure my, deny, decline, reject, revoke, disavow, cancel*, report, block, lock
  delete, deactivate, to stop, no longer wish, no longer want, nicht mehr erhalten, plus recevoir
  dejar de recibir, abmeld*, abbestell*, austragen, nicht du, warst du nicht, waren sie nicht
  du das nicht, sie das nicht, nicht sie, ich nicht, ablehnen, sperren, désinscri*, désabonn*
  pas vous, pas moi, pas à l'origine, refuser, annuler, signaler, de baja, no fuiste, no has sido
  no fui, no he sido, rechazar, descadastr*, não foi você, disiscri*, annulla, non sei stato
  afmeld*, uitschrijv*, wypisz, отпис*, не вы, 退订, 取消, 配信停止, 解除, 수신 거부
`);

import {terms} from './terms.js';

/** Asks to confirm, activate or reset: the request, never "confirmed". */
export const CONFIRM = terms(`
  confirm, confirming, verify, verifying, verification, validate, validation, activate, activating
  activation, reactivate, authenticate, authorize, authorise, approve, reset, recover, recovery
  unlock, opt in, new password, set password, a password, change password, create password, accept
  subscribe me, forgot*, really yours, olvidaste, olvidado, esqueceu, dimenticat*, vergeten
  bestätige, bestätigen, bestätigungslink, zur bestätigung, verifizier*, aktiviere, aktivieren
  aktivierung*, freischalten, freizuschalten, zurücksetzen, zurückzusetzen, neues passwort
  neues kennwort, annehmen, vergessen, confirmer, confirmez, confirme, vérifier, vérifiez, valider
  validez, activer, activez, réinitialis*, j'active, je valide, je vérifie, bestätigst, aktivierst
  confirmes, verifiques, actives, valides, nouveau mot de passe, accepter, oublié, confirmar*
  confirma, confírmal*, confirmo, verificar, verifica, verifique, verificación, validar, valida
  activar*, activa, activación, restablec*, recuperar, recupera, nueva contraseña
  contraseña nueva, aceptar, ativar, ative, redefin*, nova senha, aceitar, conferma, confermare
  confermo, verificare, attiva, attivare, reimposta*, nuova password, bevestig, bevestigen
  verifieer, verifiëren, activeer, activeren, opnieuw in*, nieuw wachtwoord, resetten, potwierdź
  potwierdzić, potwierdzam, zweryfik*, aktywuj, aktywować, zreset*, resetuj, nowe hasło, potvrdit
  potvrďte, ověřit, ověřte, aktivovat, obnovit, bekräfta, bekræft, bekreft, verifiera, aktivera
  aktiver, återställ, nulstil, vahvista, megerősít*, erősít*, confirmați, doğrula, doğrulayın
  doğrulamak, onayla, onaylayın, onaylamak, etkinleştir*, sıfırla*, verifikasi, konfirmasi
  aktifkan, atur ulang, xác nhận, xác minh, xác thực, kích hoạt, đặt lại, подтвердит*
  подтверждения, активир*, активации, сброс*, восстанов*, підтверд*, скинути, потвърд*
  επιβεβαιωσ*, επαληθευσ*, επαναφορ*, 验证, 驗證, 激活, 啟用, 确认, 確認您, 確認電子, アドレスを確認, アドレスの確認, 本人確認, 登録を確認
  重置, 重設, 認証, 本登録, 有効化, 再設定, リセット, 인증, 재설정, 활성화, ยืนยัน, تأكيد, تفعيل, إعادة تعيين, تأیید, تایید
  אימות, אישור, איפוס, सत्यापित, पुष्टि, रीसेट
`);

export const SIGN_IN = terms(`
  sign in, sign me in, sign you in, signed in, signing in, sign into, log in, log me in
  log you in, logged in, one time link, passwordless, angemeldet, ohne passwort, sans mot de passe
  votre session, sin contraseña, log into, log on, magic*, magique, mágico, access your, access my, access link
  anmeld*
  anzumelden, einloggen, einzuloggen, connecter, connectez, connecte, connexion, accéder, sesión, sessão, entrar, entra
  acced*, acceso, accesso, acess*, ingresar, inlog*, zaloguj, zalogować, logowani*, přihlás*
  logga in, logg inn, log ind, kirjaudu, giriş, masuk, đăng nhập, войти, вход*, увійти, συνδεσ*
  登录, 登入, ログイン, サインイン, 로그인, เข้าสู่ระบบ, الدخول, ورود, התחבר, लॉगिन
`);

export const FINISH = terms(`
  finish*, complete, set, choose, create, pick, change, update, abschließen, abzuschließen
  festlegen, ändern, vergeben, einrichten, finalis*, finaliz*, termine*, termina*, choisi*
  défini*, créer, modifier, changer, completa*, cambia*, crea, crear, elegir, elige, establec*
  conclu*, criar, alterar, voltooi*, dokończ, new, neu, neues, nouveau, nueva, nova, nuova, nieuw
  nowe, yeni, новый, заверш*, 完成, 完了, 設定, 완료
`);

export const SIGN_UP = terms(`
  regist*, sign up, signing up, setup, setting up, up your account, up account, creating
  anmeldung, inscri*, alta, cadastro, iscrizione, rejestr*, регистрац*, 注册, 註冊, 登録, 가입
`);

export const OR = terms(
  'or, alternativ*, oder, ou, oppure, lub, veya, или, 或, または, 또는',
);

export const IF = terms(
  'if, falls, wenn, sollte*, si, sinon, se, caso, als, jeśli, если, 如果, 如非, 場合',
);

export const NOT = terms(`
  not, *n't, nicht, pas, sinon, no, non, não, niet, nie, не, 非, 不, ない
`);

export const ACCOUNT = terms(`
  e mail*, mail, address, account*, identit*, device, subscri*, newsletter, adres*, *konto
  compte, abonn*, correo, cuenta, dirección, suscri*, conta, endereço, indirizzo
  e post*, hesab*, akun, почт*, адрес*, аккаунт*, 邮箱, 郵件, 信箱, 账, 帳, メール, アカウント, 이메일, 계정
`);

export const FOLLOW = terms(`
  open, visit, click, tap, follow, head to, go to, öffne*, klick*, besuche*, ouvre*, clique*
  suivez, abre, abra, pulsa, visita, clic, apri, clicca, klik*, откройте, перейдите, 点击, クリック, 클릭
`);

export const YES = terms('yes, ja, oui, sí, sim, tak, evet, да, はい');

export const LINK = terms(`
  *link, lien, enlace, ссылка, bağlantı*, 链接, リンク, 링크
`);

/** Labels that leave it to the words around them to say what the link does. */
export const NEUTRAL = terms(`
  here, link, click, tap, continue, proceed, get started, let's go, let me in, it's me, was me
  is me, join, hier, weiter, los, ici, lien, continuer, commencer, c'est moi, c'est parti, aquí
  enlace, continuar, empezar, comenzar, soy yo, qui, continua, tutaj, zde, här, her, buraya, sini
  đây, здесь, сюда, ссылк*, продолжить, тут, 这里, 這裡, 此处, 链接, こちら, リンク, 여기, هنا
`);

/** Links that serve something else, whichever words they share. */
export const ASIDE = terms(`
  questions, fragen, dudas, preguntas
  viewing, display*, dargestellt, angezeigt, affiche*, visualiz*, the app, our app, with us, in touch
  privacy, terms, legal, policy, help, support, faq, contact, preferences, settings, manage, blog
  how to, why, tips, guide, docs, learn more, read more, browser version, in browser, your browser
  view online, activity, app store, google play, download, track your, datenschutz*, impressum
  agb, hilfe, kontakt, einstellungen, im browser, confidentialité, cgu, conditions, mentions, aide
  paramètres, privacidad*, términos, termos, condiciones, ayuda, soporte, preferencias, ajuda
  aiuto, pomoc, помощь, 隐私, 帮助, ヘルプ, 規約, 도움말
`);

export const REFUSE = terms(`
  unsub*, opt out, not me, not you, *n't you, *n't me, didn't request, did not request
  didn't make, did not make, didn't do, did not do, didn't change, did not change, *n't recogni*
  not recogni*, secure your, secure my, deny, decline, reject, revoke, disavow, cancel*, report
  block, lock, delete, deactivate, to stop, no longer wish, no longer want, nicht mehr erhalten
  plus recevoir, dejar de recibir, abmeld*, abbestell*, austragen, nicht du, du das nicht
  sie das nicht, nicht sie, ich nicht, ablehnen, sperren, désinscri*, désabonn*, pas vous, pas moi
  pas à l'origine, refuser, annuler, signaler, de baja, no fuiste, no has sido, no fui, no he sido
  rechazar, descadastr*, não foi você, disiscri*, annulla, non sei stato, afmeld*, uitschrijv*
  wypisz, отпис*, не вы, 退订, 取消, 配信停止, 解除, 수신 거부
`);

/** Parts of an address that tell what it does. */
export const ACTION_PATH = terms(`
  *confirm*, *verif*, *activat*, aktiv*, validat*, *reset*, recover*, *password*, *magic*, auth
  callback, doi, invit*, signup, regist*
`);

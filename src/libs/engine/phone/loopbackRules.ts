import { ARRIVALS_FOLDER } from '/workers/engineProtocol'

interface LoopbackPlaces {
  secret: string
  pageFolder: string
  dataFolder: string
}

/** lighttpd's configuration. Other apps can reach the port, so all that is not named is refused. */
export const loopbackRules = ({
  secret,
  pageFolder,
  dataFolder
}: LoopbackPlaces): string => String.raw`
server.modules += ("mod_access", "mod_alias", "mod_setenv", "mod_webdav")
server.stat-cache-engine = "disable"
alias.url = (
  "/${secret}/page/" => "${pageFolder}/",
  "/${secret}/data/" => "${dataFolder}/"
)
mimetype.assign = ("" => "application/octet-stream")
setenv.set-response-header = (
  "Cache-Control" => "no-store",
  "Referrer-Policy" => "no-referrer",
  "X-Content-Type-Options" => "nosniff"
)
url.access-deny = ("")

$HTTP["host"] =~ "^127\.0\.0\.1(:\d+)?$" {
  $HTTP["url"] =~ "^/${secret}/(page|data)/" {
    $HTTP["request-method"] =~ "^(GET|HEAD)$" { url.access-deny = () }
  }
  # Only the page has types, so that no file of the user's can run as part of it.
  $HTTP["url"] =~ "^/${secret}/page/" {
    mimetype.assign = (
      ".html" => "text/html",
      ".css" => "text/css",
      ".js" => "text/javascript",
      ".mjs" => "text/javascript",
      ".wasm" => "application/wasm"
    )
  }
  # MOVE and COPY stay refused: their target is a header, which these rules do not see.
  $HTTP["url"] =~ "^/${secret}/data/${ARRIVALS_FOLDER}/[\w-]+(\.gpkg)?$" {
    $HTTP["request-method"] =~ "^(PUT|DELETE)$" {
      url.access-deny = ()
      webdav.activate = "enable"
    }
  }
}
`

# Telemed, PostgreSQL, the relay of calls and a TLS proxy, on one Linux host. See docs/operations.md.
# Settings and secrets go in a file .env beside this one: start from .env.example.
name: telemed

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  app:
    <<: *service
    build: ..
    image: telemed
    init: true
    stop_grace_period: 30s
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]
    deploy:
      replicas: ${REPLICAS:-1}
    depends_on:
      postgres:
        condition: service_healthy
    environment:
      TELEMED_PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TELEMED_PROXIES: "1"
      TELEMED_DOCUMENT_KEY_FILE: /run/secrets/documents.key
      DATABASE_URL: postgres://telemed:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/telemed
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
      TURN_URLS: turn:${DOMAIN}:3478?transport=udp,turn:${DOMAIN}:3478?transport=tcp
      TURN_SECRET: ${TURN_SECRET:?Set TURN_SECRET in .env}
      MAIL_FROM: ${MAIL_FROM:-}
      S3_URL: ${S3_URL:-}
      S3_REGION: ${S3_REGION:-}
      S3_ACCESS_KEY_ID: ${S3_ACCESS_KEY_ID:-}
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:-}
      EXPO_ACCESS_TOKEN: ${EXPO_ACCESS_TOKEN:-}
      BUGSNAG_API_KEY: ${BUGSNAG_API_KEY:-}
      BUGSNAG_NOTIFY_URL: ${BUGSNAG_NOTIFY_URL:-}
      BUGSNAG_RELEASE_STAGE: ${BUGSNAG_RELEASE_STAGE:-}
      TELEMED_IOS_APP: ${TELEMED_IOS_APP:-}
      TELEMED_ANDROID_APP: ${TELEMED_ANDROID_APP:-}
      TELEMED_ANDROID_CERTS: ${TELEMED_ANDROID_CERTS:-}
      TELEMED_SECOND_FACTOR: ${TELEMED_SECOND_FACTOR:-}
      TELEMED_METRICS_TOKEN: ${TELEMED_METRICS_TOKEN:-}
      TELEMED_LOG: ${TELEMED_LOG:-}
    secrets: [documents.key]
    # Replicas share the documents in it.
    volumes: ["data:/var/lib/telemed"]
    networks: [front, back]

  postgres:
    <<: *service
    image: postgres:17
    shm_size: 256m
    environment:
      POSTGRES_USER: telemed
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      # Over TCP, which the image's first, temporary server does not listen on.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=telemed]
      interval: 5s
      retries: 20
    volumes: ["database:/var/lib/postgresql/data"]
    networks: [back]

  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", "certificates:/data"]
    networks: [front]

  relay:
    <<: *service
    image: coturn/coturn:4
    # Docker cannot forward the 16,000 ports that it relays from.
    network_mode: host
    environment:
      TURN_SECRET: ${TURN_SECRET}
      TURN_EXTERNAL_IP: ${TURN_EXTERNAL_IP:-}
    volumes: ["./turnserver.conf:/etc/telemed/turnserver.conf:ro"]
    # The secret goes in a file, since every user of the host can read a command line.
    entrypoint:
      - sh
      - -ec
      - |
        umask 077
        cp /etc/telemed/turnserver.conf /tmp/turnserver.conf
        echo "static-auth-secret=$$TURN_SECRET" >> /tmp/turnserver.conf
        [ -z "$$TURN_EXTERNAL_IP" ] || echo "external-ip=$$TURN_EXTERNAL_IP" >> /tmp/turnserver.conf
        exec turnserver -c /tmp/turnserver.conf

secrets:
  documents.key:
    file: ${KEY_FILE:-/etc/telemed/documents.key}

volumes:
  data:
  database:
  certificates:

networks:
  front:
  back:
    internal: true

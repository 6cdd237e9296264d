# Florin in live mode. Its settings go in .env: see docs/operating.md.
services:
  florin:
    build: .
    init: true
    restart: unless-stopped
    # Longer than the 20 seconds that Florin takes at most to finish its calls.
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://florin:${POSTGRES_PASSWORD:?set it in .env}@database/florin
      BANK_OUTBOX_DIR: ${BANK_IBANS:+/var/florin/outbox}
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - outbox:/var/florin/outbox
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: florin
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=florin]
      interval: 5s
      retries: 12

volumes:
  database:
  outbox:

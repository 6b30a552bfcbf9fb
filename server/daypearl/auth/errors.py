from fastapi import HTTPException


class InvalidTokenError(HTTPException):
    def __init__(self) -> None:
        super().__init__(401, "Missing, invalid or expired token", {"WWW-Authenticate": "Bearer"})
